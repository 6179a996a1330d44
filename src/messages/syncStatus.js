import { isItemStopped } from "../domain/unsentWork";
import { formatCount } from "./format";
import { describeRefusal, describeRetry } from "./outbox";

function describeSending({ files }, progress) {
	const isUploading = files.some(({ uploaded }) => !uploaded);
	return isUploading
		? { label: `Uploading ${Math.round(progress * 100)}%`, tone: "accent", progress }
		: { label: "Sending", tone: "accent" };
}

/**
 * Returns the item's state as `{label, tone, reason?, progress?}`. `progress` is undefined unless
 * the item is being sent; `isBlocked` says that an earlier item has to arrive first.
 */
export function describeItemState(item, { report, progress, isBlocked, isOnline }) {
	if (item.state === "conflict") return { label: "Updated by someone else", tone: "warning" };
	if (item.state === "failed") {
		return { label: "Not accepted", tone: "error", reason: describeRefusal(item, report) };
	}
	if (progress !== undefined) return describeSending(item, progress);
	if (!isOnline) return { label: "Waiting to send", tone: "neutral" };
	if (isBlocked) return { label: "Waiting for an earlier change", tone: "neutral" };
	if (item.lastError)
		return { label: "Trying again", tone: "warning", reason: describeRetry(item) };
	return { label: "Waiting to send", tone: "neutral" };
}

/** Summarises the outbox as `{title, icon, tone}`. `error` is that of the last sync. */
export function summarizeSync({ items, isOnline, hasSynced, error }) {
	const stoppedCount = items.filter(isItemStopped).length;
	if (stoppedCount > 0) {
		const title = `${formatCount(stoppedCount, "change needs", "changes need")} attention`;
		return { title, icon: "alert-circle-outline", tone: "error" };
	}
	if (items.length > 0) {
		const title = `${formatCount(items.length, "change")} waiting`;
		return { title, icon: "cloud-upload-outline", tone: isOnline ? "accent" : "warning" };
	}
	if (!isOnline)
		return { title: "Nothing to send", icon: "cloud-offline-outline", tone: "neutral" };
	if (error) return { title: "The last sync failed", icon: "warning-outline", tone: "warning" };
	if (!hasSynced) {
		return { title: "Downloading reports", icon: "cloud-download-outline", tone: "accent" };
	}
	return { title: "Everything is synced", icon: "cloud-done-outline", tone: "success" };
}
