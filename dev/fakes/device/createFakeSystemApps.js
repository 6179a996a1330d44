import { createEmitter } from "./createEmitter";

/** The pickers, share sheet, clipboard and links that the operating system provides. */
export function createFakeSystemApps({ host, files, getNextPhoto }) {
	const galleryResults = [];
	const documentResults = [];
	const openedUrls = [];
	const sharedFiles = [];
	const links = createEmitter();
	let clipboardText = "";

	const adapters = {
		gallery: {
			pickMedia: async () => galleryResults.shift() ?? [{ kind: "photo", ...getNextPhoto() }],
		},
		documents: {
			async pickDocument() {
				if (documentResults.length === 0) {
					return host.pickDocument?.() ?? null;
				}
				const result = documentResults.shift();
				if (!result) {
					return null;
				}
				const blob = new Blob([result.text], { type: result.mimeType });
				const uri = `data:${result.mimeType},${encodeURIComponent(result.text)}`;
				return { uri, name: result.name, mimeType: result.mimeType, size: blob.size };
			},
		},
		sharing: {
			async shareFile(uri, options) {
				sharedFiles.push({ uri, ...options, blob: await files.readFile(uri) });
				host.saveFile?.(uri, options);
			},
		},
		clipboard: {
			getText: async () => clipboardText,
			async setText(text) {
				clipboardText = text;
			},
		},
		linking: {
			async openUrl(url) {
				openedUrls.push(url);
			},
			async openSettings() {
				openedUrls.push("app-settings:");
			},
			subscribe: links.subscribe,
		},
	};

	const controls = {
		openedUrls,
		sharedFiles,
		emitLink: links.emit,
		/** Each item overrides the fields of a sample photo or video; `[]` cancels the picker. */
		setNextGalleryResult(items) {
			const getSample = (kind) => (kind === "video" ? host.video : getNextPhoto());
			galleryResults.push(
				items.map((item) => ({ kind: "photo", ...getSample(item.kind), ...item })),
			);
		},
		/** `result` is `{name, mimeType, text}`; `null` cancels the picker. */
		setNextDocumentResult: (result) => documentResults.push(result),
		getClipboardText: adapters.clipboard.getText,
		setClipboardText: adapters.clipboard.setText,
	};

	return { adapters, controls, removeLinkListeners: links.clear };
}
