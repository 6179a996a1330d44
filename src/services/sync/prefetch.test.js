import {
	createReportRecord,
	openStubWorkspace,
	setUpFakeTimers,
} from "../../../tests/support/stubWorkspace";
import { ApiError } from "../errors";

const photo = { id: "photo-1", kind: "photo", purpose: "inspection" };

setUpFakeTimers();

async function runSync(workspace) {
	await workspace.sync.requestSync();
	await jest.advanceTimersByTimeAsync(0);
}

async function openCityWorkspace() {
	const reports = Array.from({ length: 300 }, (_, index) =>
		createReportRecord(`report-${index}`, { lat: 52 + index / 1000 }),
	);
	const workspace = await openStubWorkspace({ reports });
	workspace.location.state.update({ position: reports[0] });
	await runSync(workspace);
	return { reports, workspace };
}

test("the timelines of the 200 nearest open reports are fetched", async () => {
	const { reports, workspace } = await openCityWorkspace();

	const storedIds = workspace.store.histories.listRecords().map(({ id }) => id);

	expect(storedIds).toEqual(reports.slice(0, 200).map(({ id }) => id));
});

test("moving across the city fetches the reports there", async () => {
	const { reports, workspace } = await openCityWorkspace();

	workspace.location.state.update({ position: reports.at(-1) });
	await jest.advanceTimersByTimeAsync(0);

	expect(workspace.store.histories.getRecord(reports.at(-1).id)).not.toBeNull();
});

test("a refused download is not repeated after each sync", async () => {
	const workspace = await openStubWorkspace({
		reports: [createReportRecord("report-1", { media: [photo] })],
	});
	workspace.api.media.downloadMedia.mockRejectedValue(new ApiError(404, null));

	await runSync(workspace);
	await runSync(workspace);

	expect(workspace.api.media.downloadMedia).toHaveBeenCalledTimes(1);
});
