import { createServices } from "../../src/services/createServices";
import { createTestDevice } from "./testDevice";
import { waitUntil } from "./waitUntil";

const clients = [];

/** The app's services on a fake device, without a UI. `workspace` is the current launch's. */
export function createSyncClient(device = createTestDevice()) {
	let services = null;
	let isTerminatingWrite = null;

	function terminateApp() {
		isTerminatingWrite = null;
		device.terminateApp();
		// This only cancels timers: the adapters of a terminated launch do nothing.
		services?.stop();
	}

	function interceptWrites(storage) {
		return {
			...storage,
			multiSet(entries) {
				if (isTerminatingWrite?.(entries.map(([key]) => key))) terminateApp();
				return storage.multiSet(entries);
			},
			multiRemove(keys) {
				if (isTerminatingWrite?.(keys)) terminateApp();
				return storage.multiRemove(keys);
			},
		};
	}

	const client = {
		device,
		terminateApp,
		get session() {
			return services.session;
		},
		get workspace() {
			return services.session.state.get().workspace;
		},
		listItems: () => client.workspace.outbox.listItems(),
		getReport: (report) => client.workspace.reportViews.getReport(report.id),

		/** Kills the app in place of the record write that follows the next `writeCount`. */
		terminateAfterWrites(writeCount) {
			let remainingCount = writeCount;
			isTerminatingWrite = () => remainingCount-- === 0;
		},
		/** Kills the app in place of the next write or removal of a key that matches `keyPattern`. */
		terminateBeforeWrite(keyPattern) {
			isTerminatingWrite = (keys) => keys.some((key) => keyPattern.test(key));
		},
		hasPendingTermination: () => isTerminatingWrite !== null,

		async restartApp() {
			terminateApp();
			const { storage, ...adapters } = device.createAdapters();
			services = createServices({ ...adapters, storage: interceptWrites(storage) });
			await services.start();
		},

		async signIn({ email, password }) {
			await client.session.begin(await client.session.publicApi.auth.logIn({ email, password }));
			await waitUntil(() => client.workspace.store.getSyncPosition()?.isComplete);
		},

		/** Waits until no item is pending, skipping the backoff, and then syncs. */
		async flushOutbox() {
			await waitUntil(() => {
				client.workspace.sender.retryNow();
				return client.listItems().every(({ state }) => state !== "pending");
			});
			await client.workspace.sync.requestSync();
		},
	};
	clients.push(client);
	return client;
}

export async function createSignedInClient(user) {
	const client = createSyncClient();
	await client.restartApp();
	await client.signIn(user);
	return client;
}

export function terminateClients() {
	clients.splice(0).forEach((client) => client.terminateApp());
}

export async function listEvents(area, report, type) {
	const events = await area.agent.get(`/reports/${report.id}/history`);
	return events.filter((event) => event.type === type);
}
