import { throwStorageError } from "../errors";

const MAX_CACHE_BYTES = 300 * 1024 * 1024;
// Measuring the cache reads every file's size, so a burst of downloads shares one measurement.
const TRIM_DELAY_MS = 30000;

// The iOS player recognises a video by its extension.
const FILE_EXTENSIONS = { photo: "jpg", drawing: "png", video: "mp4" };

/**
 * One user's media files. Unsent files have a directory of their own, which eviction never reads.
 * `variant` is "full" or "thumbnail".
 */
export function createMediaFiles({ files, api, userId, signal }) {
	const unsentDirectory = `users/${userId}/unsent`;
	const cacheDirectory = `users/${userId}/cache`;
	const cachedPaths = new Set();
	const downloadsByPath = new Map();
	let trimTimer = null;

	signal.addEventListener("abort", () => clearTimeout(trimTimer));

	function getCachePath({ id, kind }, variant) {
		return `${cacheDirectory}/${id}-${variant}.${FILE_EXTENSIONS[kind]}`;
	}

	/** Deletes the oldest of `cachedFiles` until the cache is within its limit. */
	async function trimCache(cachedFiles) {
		let totalBytes = 0;
		for (const { path, size } of cachedFiles.sort((a, b) => b.modifiedAt - a.modifiedAt)) {
			totalBytes += size;
			if (totalBytes > MAX_CACHE_BYTES) {
				cachedPaths.delete(path);
				// A file that cannot be deleted now is deleted by the next trim.
				await files.deleteFile(path).catch(() => {});
			}
		}
	}

	function scheduleTrim() {
		trimTimer ??= setTimeout(() => {
			trimTimer = null;
			files.listFiles(cacheDirectory).then(trimCache, () => {});
		}, TRIM_DELAY_MS);
	}

	async function registerCachedFile(path) {
		// A transfer that ends after sign-out must not leave case data on the phone.
		if (signal.aborted) return files.deleteFile(path);
		cachedPaths.add(path);
		scheduleTrim();
	}

	async function downloadFile(media, variant, path) {
		try {
			await api.media.downloadMedia(media.id, variant, path);
			await registerCachedFile(path);
			return files.getUri(path);
		} finally {
			downloadsByPath.delete(path);
		}
	}

	function findLocalPath(media, variant) {
		const candidates = [getCachePath(media, variant), getCachePath(media, "full")];
		return candidates.find((candidate) => cachedPaths.has(candidate)) ?? media.localPath;
	}

	/** Returns the URI of a file on the phone that can serve as `variant`, or null. */
	function findLocalUri(media, variant) {
		const path = findLocalPath(media, variant);
		return path ? files.getUri(path) : null;
	}

	/** Deletes those of `candidates` that no outbox item refers to. */
	async function deleteUnusedFiles(candidates, items) {
		if (candidates.length === 0) return;
		const usedPaths = new Set(items.flatMap((item) => item.files.map(({ path }) => path)));
		const unusedFiles = candidates.filter(({ path }) => !usedPaths.has(path));
		await Promise.allSettled(unusedFiles.map(({ path }) => files.deleteFile(path)));
	}

	return {
		findLocalUri,
		hasLocalFile: (media, variant) => Boolean(findLocalPath(media, variant)),
		deleteUnusedFiles,
		getUri: files.getUri,
		/** A path for a downloaded document, which is erased with the cache. */
		getDocumentPath: (fileName) => `${cacheDirectory}/${fileName}`,

		async load(outboxItems) {
			const cachedFiles = await files.listFiles(cacheDirectory);
			cachedFiles.forEach(({ path }) => cachedPaths.add(path));
			await trimCache(cachedFiles);
			await deleteUnusedFiles(await files.listFiles(unsentDirectory), outboxItems);
		},

		/** Copies a captured file out of the temporary directory, which the system may empty. */
		async importFile({ uri, ...file }) {
			const path = `${unsentDirectory}/${file.id}.${FILE_EXTENSIONS[file.kind]}`;
			await files.importFile(uri, path).catch(throwStorageError);
			return { ...file, path, uploaded: false };
		},

		/** Saves a later download. The server has the file, so a failed copy loses nothing. */
		async cacheUploadedFile(file) {
			const path = getCachePath(file, "full");
			await files.importFile(files.getUri(file.path), path).then(
				() => registerCachedFile(path),
				() => {},
			);
		},

		async fetchUri(media, variant) {
			const localUri = findLocalUri(media, variant);
			if (localUri) return localUri;
			const path = getCachePath(media, variant);
			if (!downloadsByPath.has(path)) downloadsByPath.set(path, downloadFile(media, variant, path));
			return downloadsByPath.get(path);
		},

		async clearCache() {
			cachedPaths.clear();
			await files.deleteDirectory(cacheDirectory);
		},

		clearUnsentFiles: () => files.deleteDirectory(unsentDirectory),
	};
}
