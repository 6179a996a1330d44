import { screen, waitFor } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { formatDate } from "../../src/messages/format";
import { saveForm, startInspection } from "../support/inspection";
import { pressButton, pressLabel, pressText } from "../support/renderApp";

const openNotice = () => pressLabel(/^Notice · /);

async function placeExpiredNotice({ area, report }) {
	const photo = await area.uploadPhoto(report, { purpose: "notice" });
	const placedAt = addDays(new Date(), -8).toISOString();
	await area.agent.post(`/reports/${report.id}/notice`, { photoId: photo.id, placedAt });
}

async function openRecheckOffline({ area, report, device }) {
	await placeExpiredNotice({ area, report });
	await pressLabel(/^Recheck · /);
	await device.setConnected(false);
}

test("the notice form shows when the period ends", async () => {
	await startInspection();

	await openNotice();

	expect(await screen.findByText(`Ends ${formatDate(addDays(new Date(), 7))}`)).toBeOnTheScreen();
});

test("a notice requires a photo", async () => {
	await startInspection();
	await openNotice();

	await pressButton("Save notice");

	expect(await screen.findByText("Add a photo of the notice on the vehicle")).toBeOnTheScreen();
});

test("a notice recorded offline reaches the server with its photo", async () => {
	const { device, waitForReport } = await startInspection();
	await openNotice();
	await device.setConnected(false);

	await pressLabel("Camera");
	await pressButton("Take photo");
	await screen.findByLabelText("Your photo");
	await saveForm("Save notice");
	await device.setConnected(true);

	await waitForReport({ notice: { photoId: expect.any(String) }, media: [{ purpose: "notice" }] });
});

test("a report shows its notice in an area that has turned notices off", async () => {
	const { area, report } = await startInspection();
	await screen.findByLabelText(/^Notice · /);
	const { name, timezone, version } = await area.admin.get("/area");
	await area.admin.put("/area", { name, timezone, version, noticePeriodDays: 0 });
	await waitFor(() => expect(screen.queryByLabelText(/^Notice · /)).toBeNull());

	await placeExpiredNotice({ area, report });

	expect(await screen.findByLabelText(/^Notice · /)).toBeOnTheScreen();
});

test("a recheck shows the earlier photo", async () => {
	await openRecheckOffline(await startInspection());

	expect(await screen.findByLabelText("Earlier photo")).toBeOnTheScreen();
});

test("a recheck leads to the inspection's evidence", async () => {
	await openRecheckOffline(await startInspection({ status: "inspected" }));

	await pressText("Compare with the inspection");

	expect(await screen.findByText("Flat tyres and a broken window")).toBeOnTheScreen();
});

test("'Still there' recorded offline reaches the server with its photo", async () => {
	const inspection = await startInspection();
	await openRecheckOffline(inspection);

	await pressLabel("Gallery");
	await screen.findByLabelText("Your photo");
	await saveForm("Still there");
	await inspection.device.setConnected(true);

	await inspection.waitForReport({
		reinspection: { photoId: expect.any(String) },
		media: [{ purpose: "notice" }, { purpose: "reinspection" }],
	});
});

test("'It has moved' recorded offline closes the report", async () => {
	const inspection = await startInspection();
	await openRecheckOffline(inspection);

	await pressLabel("It has moved");
	await saveForm("Close as moved");
	await inspection.device.setConnected(true);

	await inspection.waitForReport({
		status: "closed_invalid",
		closure: { reasonCode: "moved_by_owner" },
	});
});
