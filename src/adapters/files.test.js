import { Directory, File, Paths, UploadType } from "expo-file-system";

import { deleteTemporaryFiles, files } from "./files";

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

const MEDIA_URL = "https://api.example.org/media";

function createCapturedFile() {
	const file = new File(Paths.cache, "Camera", "photo.jpg");
	file.create({ intermediates: true, overwrite: true });
	file.write("pixels");
	return file;
}

/** The download writes its file and then rejects with `errorMessage`, if that is given. */
function stubDownload(errorMessage) {
	jest.spyOn(File, "createDownloadTask").mockImplementation((url, file) => ({
		async downloadAsync() {
			file.write("pixels");
			if (errorMessage) throw new Error(errorMessage);
		},
	}));
}

afterEach(() => files.deleteDirectory("media"));

test("importFile copies a file into a new directory", async () => {
	await files.importFile(createCapturedFile().uri, "media/unsent/a.jpg");

	expect(await new File(files.getUri("media/unsent/a.jpg")).text()).toBe("pixels");
});

test("listFiles returns paths relative to the document directory", async () => {
	await files.importFile(createCapturedFile().uri, "media/a.jpg");

	expect(await files.listFiles("media")).toEqual([
		{ path: "media/a.jpg", size: 6, modifiedAt: expect.any(Number) },
	]);
});

test("deleteFile accepts an absent file", async () => {
	await expect(files.deleteFile("media/absent.jpg")).resolves.toBeUndefined();
});

test("downloadFile stores a successful response at the path", async () => {
	stubDownload();

	await files.downloadFile({ url: MEDIA_URL, path: "media/a.jpg" });

	expect(await new File(files.getUri("media/a.jpg")).text()).toBe("pixels");
});

test.each([
	["iOS", "Unable to download a file: server returned HTTP 401"],
	["Android", "Unable to download a file: Unable to download a file: HTTP 401"],
])("downloadFile resolves with the error status on %s", async (platform, errorMessage) => {
	stubDownload(errorMessage);

	expect(await files.downloadFile({ url: MEDIA_URL, path: "media/a.jpg" })).toEqual({
		status: 401,
	});
});

test("an interrupted download rejects and leaves no partial file", async () => {
	stubDownload("Unable to download a file: unexpected end of stream");

	await expect(files.downloadFile({ url: MEDIA_URL, path: "media/a.jpg" })).rejects.toThrow(
		"stream",
	);
	expect(await files.listFiles("media")).toEqual([]);
});

test("uploadFile sends multipart with string fields in a foreground session", async () => {
	const upload = jest.spyOn(File.prototype, "upload").mockResolvedValue({ status: 201, body: "" });

	await files.uploadFile({ url: MEDIA_URL, uri: createCapturedFile().uri, fields: { version: 3 } });

	expect(upload.mock.lastCall[1]).toMatchObject({
		uploadType: UploadType.MULTIPART,
		parameters: { version: "3" },
		sessionType: "foreground",
	});
});

test("deleteTemporaryFiles deletes captures and keeps their imported copies", async () => {
	await files.importFile(createCapturedFile().uri, "media/a.jpg");

	deleteTemporaryFiles();

	expect(new Directory(Paths.cache, "Camera").exists).toBe(false);
	expect(await files.listFiles("media")).toHaveLength(1);
});
