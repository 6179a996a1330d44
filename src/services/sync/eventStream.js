import { createParser } from "eventsource-parser";

import { computeBackoffMs } from "../../utils/concurrency";

// The server pings every 15 s. A longer silence is a connection that died without closing.
const SILENCE_TIMEOUT_MS = 40000;
const MAX_BACKOFF_SECONDS = 30;

/** Keeps `GET /events` open, reconnecting with backoff, and returns the function that stops it. */
export function startEventStream({ api, onChange, onLiveChange }) {
	let controller = null;
	let timer = null;
	let failureCount = 0;
	let isStopped = false;

	function restartSilenceTimer() {
		clearTimeout(timer);
		if (!isStopped) timer = setTimeout(() => controller.abort(), SILENCE_TIMEOUT_MS);
	}

	function handleEvent() {
		if (isStopped) return;
		failureCount = 0;
		onLiveChange(true);
		onChange();
	}

	async function readStream() {
		controller = new AbortController();
		restartSilenceTimer();
		const reader = (await api.reports.openEventStream(controller.signal)).getReader();
		const parser = createParser({ onEvent: handleEvent });
		const decoder = new TextDecoder();
		for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
			restartSilenceTimer();
			parser.feed(decoder.decode(chunk.value, { stream: true }));
		}
	}

	async function connect() {
		// A failed stream and an ended one are handled alike: polling covers the gap.
		await readStream().catch(() => {});
		if (isStopped) return;
		clearTimeout(timer);
		onLiveChange(false);
		timer = setTimeout(connect, computeBackoffMs(failureCount, MAX_BACKOFF_SECONDS));
		failureCount += 1;
	}

	connect();

	return function stopEventStream() {
		isStopped = true;
		clearTimeout(timer);
		controller.abort();
		onLiveChange(false);
	};
}
