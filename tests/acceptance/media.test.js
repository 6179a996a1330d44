import { screen, waitFor } from "@testing-library/react-native";

import { openSheet, startInspection } from "../support/inspection";
import { pressButton, pressLabel } from "../support/renderApp";
import { nodeHost } from "../support/testDevice";

const INSPECTION_PHOTO = { kind: "photo", purpose: "inspection" };

async function openCamera() {
	await openSheet();
	await pressLabel("Camera");
}

async function deleteOpenPhoto() {
	await pressLabel("Delete photo");
	await pressLabel("Delete");
	await screen.findByLabelText("Save sheet");
}

test("several camera shots in a row are uploaded without saving the sheet", async () => {
	const { waitForReport } = await startInspection();
	await openCamera();

	await pressButton("Take photo");
	await screen.findByText("1 added");
	await pressButton("Take photo");

	await waitForReport({ sheet: null, media: [INSPECTION_PHOTO, INSPECTION_PHOTO] });
});

test("a photo is resized to 1600 px before it is uploaded", async () => {
	const resizePhoto = jest.spyOn(nodeHost.images, "resizePhoto");
	const { waitForReport } = await startInspection();
	await openSheet();

	await pressLabel("Gallery");

	await waitForReport({ media: [INSPECTION_PHOTO] });
	expect(resizePhoto).toHaveBeenCalledWith(expect.any(String), 1600);
});

test("the torch button turns the torch on", async () => {
	await startInspection();
	await openCamera();

	await pressLabel("Turn torch on");

	expect(await screen.findByTestId("torch")).toBeOnTheScreen();
});

test("a gallery photo added offline waits, then uploads", async () => {
	const { device, waitForReport } = await startInspection();
	await device.setConnected(false);
	await openSheet();

	await pressLabel("Gallery");

	expect(await screen.findByLabelText("Photo 1, waiting to upload")).toBeOnTheScreen();
	await device.setConnected(true);
	await waitForReport({ media: [INSPECTION_PHOTO] });
});

test("a video counts down while it is recorded, and is uploaded", async () => {
	const { waitForReport } = await startInspection();
	await openCamera();
	await pressLabel("Video");

	await pressButton("Start recording");
	await screen.findByText(/^2\d s left$/);
	await pressButton("Stop recording");

	await waitForReport({ media: [{ kind: "video", purpose: "inspection" }] });
});

test("a refused microphone is explained in video mode", async () => {
	const { device } = await startInspection();
	device.setPermission("microphone", "denied");
	await openCamera();

	await pressLabel("Video");

	expect(await screen.findByText(/videos have no sound/)).toBeOnTheScreen();
});

test("a gallery video over 30 seconds is refused while the rest of the selection is added", async () => {
	const { device, waitForReport } = await startInspection();
	device.setNextGalleryResult([{ kind: "video", durationSeconds: 45 }, { kind: "photo" }]);
	await openSheet();

	await pressLabel("Gallery");

	expect(await screen.findByText(/longer than 30 seconds/)).toBeOnTheScreen();
	await waitForReport({ media: [INSPECTION_PHOTO] });
});

test("a denied camera offers the gallery", async () => {
	const { device, waitForReport } = await startInspection();
	device.setPermission("camera", "denied");
	await openCamera();
	await screen.findByText(/You can still add photos from the gallery/);

	await pressLabel("Gallery");

	await waitForReport({ media: [INSPECTION_PHOTO] });
});

test("a denied camera links to the system settings", async () => {
	const { device } = await startInspection();
	device.setPermission("camera", "denied");
	await openCamera();

	await pressLabel("Open settings");

	await waitFor(() => expect(device.openedUrls).toEqual(["app-settings:"]));
});

test("a photo that cannot be stored shows the storage message", async () => {
	const { device } = await startInspection();
	await openSheet();
	device.setStorageFailure(true);

	await pressLabel("Gallery");

	expect(await screen.findByText(/this phone's storage is full/)).toBeOnTheScreen();
	expect(screen.queryByLabelText(/^Photo 1/)).toBeNull();
});

test("the viewer deletes the uploaded photo that it has paged to", async () => {
	const { report, waitForReport } = await startInspection({ status: "inspected", photoCount: 2 });
	await openSheet();
	await pressLabel("Photo 1");
	await pressLabel("Next");
	await screen.findByText("2 of 2");

	await deleteOpenPhoto();

	await waitForReport({ media: [{ id: report.media[0].id }] });
});

test("a queued photo that is deleted is never uploaded", async () => {
	const { device, waitForReport } = await startInspection();
	await device.setConnected(false);
	await openSheet();
	await pressLabel("Gallery");
	await pressLabel(/^Photo 1/);

	await deleteOpenPhoto();
	await pressButton("Save sheet");
	await device.setConnected(true);

	await waitForReport({ sheet: { version: 1 } });
	expect(device.requests.filter(({ path }) => path.startsWith("/media"))).toEqual([]);
});

test("the viewer plays a video", async () => {
	const { device } = await startInspection();
	device.setNextGalleryResult([{ kind: "video" }]);
	await openSheet();
	await pressLabel("Gallery");

	await pressLabel(/^Video 1/);

	expect(await screen.findByTestId("video-player")).toBeOnTheScreen();
});
