import { addMedia } from "../../../tests/support/edits";
import { openStubWorkspace, setUpFakeTimers, USER_ID } from "../../../tests/support/stubWorkspace";

const MEGABYTE = 1024 * 1024;

let workspace, table;

setUpFakeTimers();

beforeEach(async () => {
	workspace = await openStubWorkspace();
	table = workspace.device.tables.files;
});

function writeFile(path, megabytes) {
	return table.write([[path, { blob: { size: megabytes * MEGABYTE }, modifiedAt: Date.now() }]]);
}

async function downloadVideo(id, megabytes) {
	const video = { id, kind: "video" };
	workspace.api.media.downloadMedia.mockImplementationOnce((mediaId, variant, path) =>
		writeFile(path, megabytes),
	);
	await workspace.mediaFiles.fetchUri(video, "full");
	await jest.advanceTimersByTimeAsync(30000);
	return video;
}

test("the oldest download is evicted past 300 MB", async () => {
	const videos = [];
	for (const id of ["a", "b", "c"]) videos.push(await downloadVideo(id, 150));

	const cachedVideos = videos.filter((video) => workspace.mediaFiles.findLocalUri(video, "full"));

	expect(cachedVideos).toEqual(videos.slice(1));
	expect(table.getKeys()).toHaveLength(2);
});

test("eviction never deletes an unsent file", async () => {
	const [{ path }] = (await addMedia(workspace, { id: "report-1" })).files;
	await writeFile(path, 400);

	await downloadVideo("a", 400);
	await openStubWorkspace({ device: workspace.device });

	expect(table.getKeys()).toEqual([path]);
});

test("a launch deletes an unsent file that no item refers to", async () => {
	await writeFile(`users/${USER_ID}/unsent/orphan.jpg`, 1);

	await openStubWorkspace({ device: workspace.device });

	expect(table.getKeys()).toEqual([]);
});

test("concurrent requests for a file share one download", async () => {
	const photo = { id: "a", kind: "photo" };

	await Promise.all([1, 2].map(() => workspace.mediaFiles.fetchUri(photo, "full")));

	expect(workspace.api.media.downloadMedia).toHaveBeenCalledTimes(1);
});
