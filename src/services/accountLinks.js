import { parseAccountLink } from "../domain/account";
import { createObservable } from "../utils/observable";

/** Holds an invite or reset link until a navigator, which remounts per user, has opened it. */
export function createAccountLinks(linking) {
	const state = createObservable({ link: null });
	let unsubscribe = null;

	function receiveUrl(url) {
		const link = parseAccountLink(url);
		if (link) state.update({ link });
	}

	return {
		state,
		async start() {
			unsubscribe = linking.subscribe(receiveUrl);
			receiveUrl(await linking.getInitialUrl());
		},
		stop: () => unsubscribe?.(),
		clearLink: () => state.update({ link: null }),
	};
}
