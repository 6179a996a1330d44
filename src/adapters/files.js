import { randomUUID } from "expo-crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import { downloadAsync, FileSystemSessionType } from "expo-file-system/legacy";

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

	// File.downloadFileAsync exposes an error's HTTP status only within its message text.
	downloadFile: ({ url, headers, path }) =>
		runWithTemporaryFile(async ({ uri }) => {
			const sessionType = FileSystemSessionType.FOREGROUND;
			const { status } = await downloadAsync(url, uri, { headers, sessionType });
			if (status >= 200 && status < 300) await moveToDocuments(uri, path);
			return { status };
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
			// An iOS background session waits for days for a connection instead of rejecting.
			sessionType: "foreground",
			onProgress({ bytesSent, totalBytes }) {
				if (totalBytes > 0) onProgress?.(bytesSent / totalBytes);
			},
			signal,
		});
		return { status, body };
	},
};
