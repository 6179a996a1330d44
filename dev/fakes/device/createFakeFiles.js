const DOCUMENT_URI = "file:///documents/";

/**
 * A document directory of Blobs. `host.readUri(uri)` reads a file outside it, and the optional
 * `host.createBlobUri(blob)` returns a URI that the host can display.
 */
export function createFakeFiles({ table, settings, network, host }) {
	const displayUris = new WeakMap();
	const getPaths = (directory) =>
		table.getKeys().filter((path) => path.startsWith(`${directory}/`));

	async function writeFile(path, blob) {
		settings.assertWritable(path);
		await table.write([[path, { blob, modifiedAt: Date.now() }]]);
	}

	async function readFile(uri) {
		if (!uri.startsWith(DOCUMENT_URI)) {
			return host.readUri(uri);
		}
		const file = table.get(uri.slice(DOCUMENT_URI.length));
		if (!file) {
			throw new Error(`file ${uri} does not exist`);
		}
		return file.blob;
	}

	function getUri(path) {
		const file = table.get(path);
		if (!file || !host.createBlobUri) {
			return DOCUMENT_URI + path;
		}
		if (!displayUris.has(file)) {
			displayUris.set(file, host.createBlobUri(file.blob));
		}
		return displayUris.get(file);
	}

	const adapter = {
		getUri,
		importFile: async (sourceUri, path) => writeFile(path, await readFile(sourceUri)),
		deleteFile: (path) => table.remove([path]),
		deleteDirectory: (directory) => table.remove(getPaths(directory)),

		async listFiles(directory) {
			return getPaths(directory)
				.filter((path) => !path.includes("/", directory.length + 1))
				.map((path) => {
					const { blob, modifiedAt } = table.get(path);
					return { path, size: blob.size, modifiedAt };
				});
		},

		async downloadFile({ url, headers, path, signal }) {
			const response = await network.fetch(url, { headers, signal });
			if (response.ok) {
				await writeFile(path, await response.blob());
			}
			return { status: response.status };
		},

		async uploadFile({ url, method = "POST", headers, uri, mimeType, fields, onProgress, signal }) {
			const body = new FormData();
			Object.entries(fields ?? {}).forEach(([name, value]) => body.append(name, value));
			body.append("file", new Blob([await readFile(uri)], { type: mimeType }), "upload");
			onProgress?.(0.5);
			const response = await network.fetch(url, { method, headers, body, signal });
			onProgress?.(1);
			return { status: response.status, body: await response.text() };
		},
	};

	return { adapter, readFile };
}
