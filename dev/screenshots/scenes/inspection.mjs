import {
	callDevice,
	delayRequests,
	denyLocation,
	disconnect,
	failRequests,
} from "../deviceSteps.mjs";
import {
	fillField,
	pressExactButton,
	scrollToText,
	selectOption,
	TOAST_DURATION_MS,
	waitForLoading,
	waitForText,
} from "../pageSteps.mjs";
import { closeAsSecondAgent, createReportScene } from "../sceneFactories.mjs";

const DOWNLOAD_REQUEST = { method: "GET", path: /^\/media/ };
const INSPECTED_ADDRESS = "14 Foundry Lane";
const NEW_ADDRESS = "15 Foundry Lane";
const NOTICED_ADDRESS = "9 Gasworks Lane";

async function openReport(page, address) {
	await fillField(page, "Search", address);
	await page.getByText(address, { exact: true }).first().click();
}

async function openSheet(page, address = INSPECTED_ADDRESS) {
	await openReport(page, address);
	await pressExactButton(page, /^Vehicle sheet/);
}

async function openCamera(page) {
	await openSheet(page);
	await disconnect(page);
	await pressExactButton(page, "Camera");
}

async function openNewOffence(page) {
	await openReport(page, NEW_ADDRESS);
	await pressExactButton(page, /^Offence/);
}

async function openViewer(page) {
	await openSheet(page);
	await pressExactButton(page, "Photo 2");
}

const demoScenes = [
	{ name: "sheet", isMain: true, prepare: (page) => openSheet(page) },
	{
		name: "sheet-end",
		isMain: true,
		async prepare(page) {
			await openSheet(page);
			await page.getByRole("checkbox", { name: "Low clearance" }).click();
			await page.getByLabel("VIN (optional)").fill("WF0?");
			await pressExactButton(page, "Save sheet");
		},
	},
	{
		name: "sheet-missing",
		isMain: true,
		async prepare(page) {
			await openReport(page, NEW_ADDRESS);
			await pressExactButton(page, "Submit for approval");
		},
	},
	{
		name: "sheet-offline",
		async prepare(page) {
			await openSheet(page, NEW_ADDRESS);
			await disconnect(page);
			const selection = [{}, { kind: "video" }, { kind: "video", durationSeconds: 45 }];
			await callDevice(page, "setNextGalleryResult", selection);
			await pressExactButton(page, "Gallery");
			await pressExactButton(page, "Ford");
		},
	},
	{
		name: "sheet-storage-full",
		async prepare(page) {
			await openSheet(page);
			await callDevice(page, "setStorageFailure", true);
			await fillField(page, "Model", "Focus");
			await pressExactButton(page, "Save sheet");
		},
	},
	{
		name: "camera",
		isMain: true,
		async prepare(page) {
			await openCamera(page);
			await pressExactButton(page, "Take photo");
			await pressExactButton(page, "Turn torch on");
		},
	},
	{
		name: "camera-muted",
		async prepare(page) {
			await callDevice(page, "setPermission", "microphone", "denied");
			await openCamera(page);
			await selectOption(page, "Video");
		},
	},
	{
		name: "camera-recording",
		async prepare(page) {
			await openCamera(page);
			await selectOption(page, "Video");
			await pressExactButton(page, "Start recording");
		},
	},
	{
		name: "camera-denied",
		async prepare(page) {
			await callDevice(page, "setPermission", "camera", "denied");
			await openCamera(page);
		},
	},
	{ name: "viewer", isMain: true, prepare: openViewer },
	{
		name: "viewer-delete",
		async prepare(page) {
			await openViewer(page);
			await pressExactButton(page, "Delete photo");
		},
	},
	{
		name: "offence-far",
		isMain: true,
		async prepare(page) {
			await openNewOffence(page);
			await scrollToText(page, "Use my position anyway");
		},
	},
	{
		name: "offence-location-denied",
		async prepare(page) {
			await denyLocation(page);
			await openNewOffence(page);
			await scrollToText(page, "Open settings");
		},
	},
	{
		name: "notice",
		isMain: true,
		async prepare(page) {
			await openReport(page, NEW_ADDRESS);
			await pressExactButton(page, /^Notice · /);
		},
	},
	{
		name: "notice-photo",
		async prepare(page) {
			await openReport(page, NOTICED_ADDRESS);
			await pressExactButton(page, /^Notice · /);
			await pressExactButton(page, "Gallery");
		},
	},
	{
		name: "recheck",
		isMain: true,
		async prepare(page) {
			await openReport(page, NOTICED_ADDRESS);
			await pressExactButton(page, /^Recheck · /);
		},
	},
	{
		name: "evidence",
		isMain: true,
		async prepare(page) {
			await openReport(page, "31 Albion Street");
			await pressExactButton(page, /^Recheck · /);
			await pressExactButton(page, /^Compare with the inspection/);
		},
	},
].map((scene) => ({ role: "agent", ...scene }));

async function openFirstPhoto(page) {
	await pressExactButton(page, /^Vehicle sheet/);
	await pressExactButton(page, "Photo 1");
}

async function createNoticedReport(area) {
	const report = await area.createReport();
	const photo = await area.uploadPhoto(report, { purpose: "notice" });
	const notice = { photoId: photo.id, placedAt: new Date().toISOString() };
	await area.agent.post(`/reports/${report.id}/notice`, notice);
	return report;
}

const createReportWithoutOffence = (area) =>
	area.createReport({ status: "inspected", offence: null });

const testAreaScenes = [
	{
		name: "sheet-complete",
		createReport: createReportWithoutOffence,
		prepare: (page) => pressExactButton(page, /^Vehicle sheet/),
	},
	{
		name: "sheet-saved",
		createReport: createReportWithoutOffence,
		async prepare(page) {
			await pressExactButton(page, /^Vehicle sheet/);
			await pressExactButton(page, "Save and add offence");
			await waitForText(page, "New offence");
		},
	},
	{
		name: "sheet-discard-draft",
		async prepare(page) {
			await pressExactButton(page, /^Vehicle sheet/);
			await fillField(page, "Model", "Focus");
			await pressExactButton(page, "Discard draft");
		},
	},
	{
		name: "sheet-refused",
		async prepare(page) {
			const body = {
				code: "validation_failed",
				fieldErrors: [{ field: "plate", code: "invalid_plate" }],
			};
			await callDevice(page, "stubResponses", { path: /sheet$/ }, { status: 422, body });
			await pressExactButton(page, /^Vehicle sheet/);
			await pressExactButton(page, "Save sheet");
			await pressExactButton(page, "Edit: Vehicle sheet");
			await page.waitForTimeout(TOAST_DURATION_MS);
		},
	},
	{
		name: "sheet-read-only",
		async prepare(page, { area, report }) {
			await pressExactButton(page, /^Vehicle sheet/);
			await fillField(page, "Model", "Focus");
			await area.secondAgent.post(`/reports/${report.id}/submit`, {});
			await waitForText(page, "now marked as submitted");
		},
	},
	{
		name: "offence",
		isMain: true,
		async prepare(page) {
			await pressExactButton(page, "Add another offence");
			await fillField(page, "Motive", "Two flat tyres and a broken rear window.");
			await page.getByRole("checkbox", { name: "On pavement" }).click();
		},
	},
	{
		name: "offence-missing-offline",
		createReport: createReportWithoutOffence,
		async prepare(page) {
			await disconnect(page);
			await pressExactButton(page, "Submit for approval");
		},
	},
	{
		name: "offence-no-gps-signal",
		configureDevice: (page) => callDevice(page, "setPosition", null),
		async prepare(page) {
			await pressExactButton(page, "Add another offence");
			await scrollToText(page, "No GPS signal yet");
		},
	},
	{
		name: "notice-without-photo",
		async prepare(page) {
			await disconnect(page);
			await pressExactButton(page, /^Notice · /);
			await pressExactButton(page, "Save notice");
		},
	},
	{
		name: "notice-read-only",
		async prepare(page, fixtures) {
			await pressExactButton(page, /^Notice · /);
			await closeAsSecondAgent(fixtures);
			await waitForText(page, "now marked as closed");
		},
	},
	{
		name: "recheck-moved",
		createReport: createNoticedReport,
		async prepare(page) {
			await pressExactButton(page, /^Recheck · /);
			await pressExactButton(page, "It has moved");
		},
	},
	{
		name: "recheck-read-only",
		createReport: createNoticedReport,
		async prepare(page, fixtures) {
			await pressExactButton(page, /^Recheck · /);
			await closeAsSecondAgent(fixtures);
			await waitForText(page, "now marked as closed");
		},
	},
	{
		name: "evidence-incomplete-offline",
		async createReport(area) {
			const report = await createNoticedReport(area);
			await area.uploadPhoto(report);
			return report;
		},
		async prepare(page) {
			await disconnect(page);
			await pressExactButton(page, /^Recheck · /);
			await pressExactButton(page, /^Compare with the inspection/);
		},
	},
	{
		name: "viewer-loading",
		configureDevice: (page) => delayRequests(page, DOWNLOAD_REQUEST),
		async prepare(page) {
			await openFirstPhoto(page);
			await waitForLoading(page);
		},
	},
	{
		name: "viewer-error",
		configureDevice: (page) => failRequests(page, DOWNLOAD_REQUEST),
		async prepare(page) {
			await openFirstPhoto(page);
			await waitForText(page, "Retry");
		},
	},
	{
		name: "viewer-deleted",
		async prepare(page, { area, report }) {
			await openFirstPhoto(page);
			await area.secondAgent.delete(`/media/${report.media[0].id}`);
			await waitForText(page, "has been deleted");
		},
	},
].map(createReportScene);

export const scenes = [...demoScenes, ...testAreaScenes];
