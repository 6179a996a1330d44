import { createServices } from "../../src/services/createServices";
import { createTestDevice } from "./testDevice";
import { waitUntil } from "./waitUntil";

const clients = [];

/** The app's services on a fake device, without a UI. `workspace` is the current launch's. */
export function createSyncClient(device = createTestDevice()) {
	let services = null;
	let remainingWriteCount = Infinity;

	function terminateApp() {
		remainingWriteCount = Infinity;
		device.terminateApp();
		// This only cancels timers: the adapters of a terminated launch do nothing.
		services?.stop();
	}

	function countWrites(write) {
		return (entries) => {
			if (remainingWriteCount-- === 0) terminateApp();
			return write(entries);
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
			remainingWriteCount = writeCount;
		},
		hasPendingTermination: () => remainingWriteCount !== Infinity,

		async restartApp() {
			terminateApp();
			const { storage, ...adapters } = device.createAdapters();
			const multiSet = countWrites(storage.multiSet);
			const multiRemove = countWrites(storage.multiRemove);
			services = createServices({ ...adapters, storage: { ...storage, multiSet, multiRemove } });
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
