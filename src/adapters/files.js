import { randomUUID } from "expo-crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";

// An iOS background session waits for days for a connection instead of rejecting.
const SESSION_TYPE = "foreground";

const TRANSFER_DIRECTORY = "Transfers";

// Where the camera, the pickers and the image manipulator write, within the cache directory.
const CAPTURE_DIRECTORIES = ["Camera", "ImagePicker", "ImageManipulator", "DocumentPicker"];

const getFile = (path) => new File(Paths.document, path);

function deleteIfPresent(entry) {
	if (entry.exists) entry.delete();
}

function createParentDirectory(file) {
	file.parentDirectory.create({ intermediates: true, idempotent: true });
}

async function moveToDocuments(uri, path) {
	const destination = getFile(path);
	createParentDirectory(destination);
	await new File(uri).move(destination, { overwrite: true });
}

/** Writing to a temporary file and then moving it leaves no partial file in the documents. */
async function runWithTemporaryFile(callback) {
	const file = new File(Paths.cache, TRANSFER_DIRECTORY, randomUUID());
	createParentDirectory(file);
	try {
		return await callback(file);
	} finally {
		deleteIfPresent(file);
	}
}

/** Deletes the copies of case photos and videos that earlier launches left in the cache. */
export function deleteTemporaryFiles() {
	for (const name of [TRANSFER_DIRECTORY, ...CAPTURE_DIRECTORIES]) {
		try {
			deleteIfPresent(new Directory(Paths.cache, name));
		} catch (error) {
			console.warn(`cannot delete cache directory ${name}: ${error.message}`);
		}
	}
}

export const files = {
	getUri: (path) => getFile(path).uri,
	deleteFile: async (path) => deleteIfPresent(getFile(path)),
	deleteDirectory: async (directory) => deleteIfPresent(new Directory(Paths.document, directory)),

	importFile: (sourceUri, path) =>
		runWithTemporaryFile(async (temporaryFile) => {
			await new File(sourceUri).copy(temporaryFile);
			await moveToDocuments(temporaryFile.uri, path);
		}),

	async listFiles(directoryPath) {
		const directory = new Directory(Paths.document, directoryPath);
		if (!directory.exists) return [];
		return directory
			.list()
			.filter((entry) => entry instanceof File)
			.map(({ name, size, lastModified }) => ({
				path: `${directoryPath}/${name}`,
				size,
				modifiedAt: lastModified,
			}));
	},

	downloadFile: ({ url, headers, path, onProgress, signal }) =>
		runWithTemporaryFile(async (temporaryFile) => {
			const options = {
				headers,
				sessionType: SESSION_TYPE,
				onProgress: () => onProgress?.(),
				signal,
			};
			try {
				await File.createDownloadTask(url, temporaryFile, options).downloadAsync();
			} catch (error) {
				// The status of a non-2xx response is available only in the message.
				const statusMatch = /\bHTTP (\d{3})\b/.exec(error.message);
				if (!statusMatch) throw error;
				return { status: Number(statusMatch[1]) };
			}
			await moveToDocuments(temporaryFile.uri, path);
			return { status: 200 };
		}),

	async uploadFile({ url, method, headers, uri, mimeType, fields = {}, onProgress, signal }) {
		const { status, body } = await new File(uri).upload(url, {
			httpMethod: method,
			uploadType: UploadType.MULTIPART,
			fieldName: "file",
			mimeType,
			headers,
			parameters: Object.fromEntries(
				Object.entries(fields).map(([name, value]) => [name, String(value)]),
			),
			sessionType: SESSION_TYPE,
			onProgress({ bytesSent, totalBytes }) {
				if (totalBytes > 0) onProgress?.(bytesSent / totalBytes);
			},
			signal,
		});
		return { status, body };
	},
};
