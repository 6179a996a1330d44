export function createEmitter() {
	const listeners = new Set();
	return {
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		emit() {
			listeners.forEach((listener) => listener());
		},
	};
}

/** An immutable state object with the `subscribe` and `get` that useSyncExternalStore expects. */
export function createObservable(initialState) {
	const { subscribe, emit } = createEmitter();
	let state = initialState;
	return {
		subscribe,
		get: () => state,
		update(changes) {
			if (Object.keys(changes).some((key) => changes[key] !== state[key])) {
				state = { ...state, ...changes };
				emit();
			}
		},
	};
}
