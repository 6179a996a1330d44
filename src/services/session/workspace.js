import { createMediaFiles } from "../media/mediaFiles";
import { createOutbox } from "../outbox/outbox";
import { createSender } from "../outbox/sender";
import { createDrafts } from "../store/drafts";
import { createReportViews } from "../store/reportViews";
import { createServerStore } from "../store/serverStore";
import { createPrefetcher } from "../sync/prefetch";
import { createSyncEngine } from "../sync/syncEngine";

/** Loads one user's data and wires the services around it. They all stop when `signal` aborts. */
export async function openWorkspace({ adapters, api, location, userId, signal, refreshUser }) {
	const { storage, files, createId } = adapters;
	const store = createServerStore({ storage, userId, signal });
	const drafts = createDrafts({ storage, userId });
	const mediaFiles = createMediaFiles({ files, api, userId, signal });
	const outbox = createOutbox({ storage, userId, createId, store, drafts, mediaFiles });

	const allKeys = await storage.getAllKeys();
	await Promise.all([store.load(allKeys), drafts.load(allKeys), outbox.load(allKeys)]);
	await mediaFiles.load(outbox.listItems());

	const prefetcher = createPrefetcher({ api, store, mediaFiles, location, signal });
	const sync = createSyncEngine({
		api,
		store,
		mediaFiles,
		signal,
		refreshUser,
		onSynced({ hadFailed }) {
			if (hadFailed) sender.retryNow();
			prefetcher.requestPrefetch();
		},
	});
	const sender = createSender({
		api,
		store,
		outbox,
		mediaFiles,
		signal,
		onResponse: sync.requestSync,
	});
	let isStarted = false;

	return {
		api,
		store,
		drafts,
		outbox,
		sender,
		sync,
		mediaFiles,
		reportViews: createReportViews({ store, outbox }),
		refreshHistory: prefetcher.refreshHistory,

		/** Begins sending and syncing. Call it once the user has an area. */
		start() {
			if (isStarted || signal.aborted) return;
			isStarted = true;
			// Whatever is not pruned now is pruned at the next start.
			store.pruneEndedRecords().catch(() => {});
			const unsubscribe = adapters.network.subscribe((isConnected) => {
				sender.setConnected(isConnected);
				sync.setConnected(isConnected);
			});
			signal.addEventListener("abort", unsubscribe);
		},

		async eraseData({ keepsEdits }) {
			if (!keepsEdits) {
				await outbox.clear();
				await drafts.clear();
				await mediaFiles.clearUnsentFiles();
			}
			await store.clear();
			await mediaFiles.clearCache();
		},
	};
}
