import { computeBackoffMs } from "../../utils/concurrency";
import { createObservable } from "../../utils/observable";
import { isRefusal } from "../errors";
import { ITEM_TYPES, storeUploadedMedia } from "./itemTypes";
import { getLane, listSendableItems } from "./ordering";

const MAX_BACKOFF_SECONDS = 300;
const MAX_CONCURRENT_SENDS = { json: 4, image: 2, video: 1 };

/** Delivers the outbox while the phone is connected. */
export function createSender({ api, store, outbox, mediaFiles, signal, onResponse }) {
	/** Upload progress from 0 to 1, by the id of each item that is being sent. */
	const progress = createObservable({});
	const attemptsByItemId = new Map();
	const retries = new Map();
	let isConnected = false;

	async function uploadFiles(item, discardSignal) {
		for (const file of item.files.filter(({ uploaded }) => !uploaded)) {
			const media = await api.media.uploadMedia({
				...file,
				reportId: item.reportId,
				uri: mediaFiles.getUri(file.path),
				signal: discardSignal,
				onProgress: (fraction) => progress.update({ [item.id]: fraction }),
			});
			await mediaFiles.cacheUploadedFile(file);
			await storeUploadedMedia(store, item, media);
			await outbox.markFileUploaded(item.id, file.id);
		}
	}

	async function deliverItem(item, discardSignal) {
		const { send, storeResult } = ITEM_TYPES[item.type];
		try {
			await uploadFiles(item, discardSignal);
			if (discardSignal.aborted) return;
			const result = await send?.(api, item);
			await storeResult?.(store, item, result);
			await outbox.acknowledgeItem(item.id, result);
		} catch (error) {
			if (!isRefusal(error)) throw error;
			await outbox.recordRefusal(item.id, error);
		}
		onResponse();
	}

	function scheduleRetry(itemId) {
		const failureCount = (retries.get(itemId)?.failureCount ?? 0) + 1;
		const delayMs = computeBackoffMs(failureCount, MAX_BACKOFF_SECONDS);
		const timer = setTimeout(() => {
			retries.set(itemId, { failureCount, timer: null });
			sendItems();
		}, delayMs);
		retries.set(itemId, { failureCount, timer });
	}

	function cancelRetries() {
		retries.forEach(({ timer }) => clearTimeout(timer));
		retries.clear();
	}

	async function attemptItem(queuedItem) {
		const { id } = queuedItem;
		const controller = new AbortController();
		attemptsByItemId.set(id, { lane: getLane(queuedItem), controller });
		progress.update({ [id]: 0 });
		try {
			const item = await outbox.beginAttempt(id);
			if (item) await deliverItem(item, controller.signal);
			retries.delete(id);
		} catch (error) {
			if (signal.aborted || controller.signal.aborted) return;
			scheduleRetry(id);
			// The error is only shown to the user; the retry does not depend on storing it.
			await outbox.recordRetryableError(id, error).catch(() => {});
		} finally {
			attemptsByItemId.delete(id);
			progress.update({ [id]: undefined });
			sendItems();
		}
	}

	function hasFreeSlot(lane) {
		const attempts = [...attemptsByItemId.values()].filter((attempt) => attempt.lane === lane);
		return attempts.length < MAX_CONCURRENT_SENDS[lane];
	}

	function sendItems() {
		if (!isConnected || signal.aborted) return;
		for (const item of listSendableItems(outbox.listItems())) {
			const isWaiting = attemptsByItemId.has(item.id) || retries.get(item.id)?.timer;
			if (!isWaiting && hasFreeSlot(getLane(item))) attemptItem(item);
		}
	}

	function abortDiscardedUploads() {
		attemptsByItemId.forEach(({ controller }, itemId) => {
			if (!outbox.getItem(itemId)) controller.abort();
		});
	}

	function retryNow() {
		cancelRetries();
		sendItems();
	}

	outbox.subscribe(abortDiscardedUploads);
	outbox.subscribe(sendItems);
	signal.addEventListener("abort", cancelRetries);

	return {
		progress,
		retryNow,
		setConnected(value) {
			isConnected = value;
			retryNow();
		},
	};
}
