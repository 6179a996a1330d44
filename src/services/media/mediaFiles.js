import { throwStorageError } from "../errors";

const MAX_CACHE_BYTES = 300 * 1024 * 1024;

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

	function getCachePath({ id, kind }, variant) {
		return `${cacheDirectory}/${id}-${variant}.${FILE_EXTENSIONS[kind]}`;
	}

	async function registerCachedFile(path) {
		// A transfer that ends after sign-out must not leave case data on the phone.
		if (signal.aborted) await files.deleteFile(path);
		else cachedPaths.add(path);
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

	/** Returns the URI of a file on the phone that can serve as `variant`, or null. */
	function findLocalUri(media, variant) {
		const candidates = [getCachePath(media, variant), getCachePath(media, "full")];
		const path = candidates.find((candidate) => cachedPaths.has(candidate)) ?? media.localPath;
		return path ? files.getUri(path) : null;
	}

	/** Deletes those of `candidates` that no outbox item refers to. */
	async function deleteUnusedFiles(candidates, items) {
		const usedPaths = new Set(items.flatMap((item) => item.files.map(({ path }) => path)));
		const unusedFiles = candidates.filter(({ path }) => !usedPaths.has(path));
		await Promise.allSettled(unusedFiles.map(({ path }) => files.deleteFile(path)));
	}

	return {
		findLocalUri,
		deleteUnusedFiles,
		getUri: files.getUri,
		/** A path for a downloaded document, which is erased with the cache. */
		getDocumentPath: (fileName) => `${cacheDirectory}/${fileName}`,

		async load(outboxItems) {
			(await files.listFiles(cacheDirectory)).forEach(({ path }) => cachedPaths.add(path));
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

		/** Deletes the oldest cached files until the cache is within its limit. */
		async trimCache() {
			const newestFirst = (await files.listFiles(cacheDirectory)).sort(
				(a, b) => b.modifiedAt - a.modifiedAt,
			);
			let totalBytes = 0;
			for (const { path, size } of newestFirst) {
				totalBytes += size;
				if (totalBytes > MAX_CACHE_BYTES) {
					cachedPaths.delete(path);
					await files.deleteFile(path);
				}
			}
		},

		async clearCache() {
			cachedPaths.clear();
			await files.deleteDirectory(cacheDirectory);
		},

		clearUnsentFiles: () => files.deleteDirectory(unsentDirectory),
	};
}
