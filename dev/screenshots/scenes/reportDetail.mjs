import { delayRequests, disconnect, failRequests } from "../deviceSteps.mjs";
import {
	fillField,
	pressExactButton,
	scrollToText,
	selectMenuAction,
	selectOption,
	waitForLoading,
	waitForText,
} from "../pageSteps.mjs";
import { closeAsSecondAgent, createReportScene } from "../sceneFactories.mjs";

const HISTORY_REQUEST = { path: /history$/ };

/** Opens the first demo report under `filterLabel` that is not on hold. */
async function openFirstReport(page, filterLabel) {
	await selectOption(page, new RegExp(`^${filterLabel} [1-9]`));
	const rows = page.getByRole("button", { name: /Synced/ });
	await rows
		.filter({ hasNotText: /On hold|Rejected/ })
		.first()
		.click();
	await waitForText(page, "Full history");
}

async function openMenuAction(page, filterLabel, actionLabel) {
	await openFirstReport(page, filterLabel);
	await selectMenuAction(page, actionLabel);
}

async function createDuplicateReport(area) {
	await area.createReport({ status: "inspected" });
	return area.createReport({
		address: "Foundry Lane, behind the old bus depot by the canal bridge",
	});
}

async function createHeldReport(area) {
	const report = await area.createReport({ status: "approved" });
	const hold = { reasonCode: "owner_objection", note: "The owner rang and says it is insured." };
	return area.agent.post(`/reports/${report.id}/hold`, hold);
}

async function createRejectedReport(area) {
	const { id, version } = await area.createReport({ status: "submitted" });
	const note = "The photo doesn't show the plate. Please add one from the front.";
	return area.approver.post(`/reports/${id}/decision`, { decision: "rejected", note, version });
}

async function sendHold(page) {
	await selectMenuAction(page, "Put on hold");
	await selectOption(page, "Reported stolen");
	await pressExactButton(page, "Hold this vehicle");
}

const demoScenes = [
	{ name: "new", isMain: true, prepare: (page) => openFirstReport(page, "New") },
	{ name: "inspected", isMain: true, prepare: (page) => openFirstReport(page, "Inspected") },
	{
		name: "due-for-recheck",
		async prepare(page) {
			await openFirstReport(page, "Due for recheck");
			await scrollToText(page, "Recheck");
		},
	},
	{ name: "operator", role: "operator", prepare: (page) => openFirstReport(page, "Collected") },
	{
		name: "menu",
		async prepare(page) {
			await openFirstReport(page, "Submitted");
			await pressExactButton(page, "More actions");
		},
	},
	{
		name: "close",
		isMain: true,
		async prepare(page) {
			await openFirstReport(page, "Inspected");
			await pressExactButton(page, "Close report");
			await selectOption(page, "Vehicle not there");
		},
	},
	{ name: "hold", prepare: (page) => openMenuAction(page, "Scheduled", "Put on hold") },
	{ name: "correct-position", prepare: (page) => openMenuAction(page, "New", "Correct position") },
	{
		name: "history",
		isMain: true,
		prepare: (page) => openMenuAction(page, "Collected", "History"),
	},
].map((scene) => ({ role: "agent", ...scene }));

const detailScenes = [
	{ name: "rejected", createReport: createRejectedReport },
	{ name: "held", role: "approver", createReport: createHeldReport },
	{
		name: "duplicate",
		createReport: createDuplicateReport,
		prepare: (page) => scrollToText(page, "Inspection"),
	},
	{
		name: "duplicate-confirmation",
		createReport: createDuplicateReport,
		async prepare(page) {
			await scrollToText(page, "Inspection");
			await pressExactButton(page, /^Close as a duplicate/);
		},
	},
	{
		name: "unsaved-changes",
		async prepare(page) {
			await pressExactButton(page, /^Vehicle sheet/);
			await fillField(page, "Model", "Focus");
			await pressExactButton(page, "Back");
			await pressExactButton(page, "Submit for approval");
		},
	},
	{
		name: "waiting-to-send",
		async prepare(page) {
			await disconnect(page);
			await pressExactButton(page, "Submit for approval");
		},
	},
	{
		name: "submitted",
		async prepare(page) {
			await pressExactButton(page, "Submit for approval");
			await waitForText(page, "Waiting for an approver's decision");
		},
	},
	{
		name: "closed-while-open",
		async prepare(page, fixtures) {
			await closeAsSecondAgent(fixtures);
			await waitForText(page, "This report has changed");
		},
	},
	{
		name: "no-longer-available",
		role: "operator",
		createReport: createHeldReport,
		async prepare(page, { area, report }) {
			await area.approver.post(`/reports/${report.id}/withdraw-approval`, { note: "Insured" });
			await waitForText(page, "This report is no longer available");
		},
	},
	{
		name: "timeline-error",
		configureDevice: (page) => failRequests(page, HISTORY_REQUEST),
		prepare: (page) => scrollToText(page, "Retry"),
	},
];

const actionScenes = [
	{
		name: "close-without-reason",
		async prepare(page) {
			await pressExactButton(page, "Close report");
			await pressExactButton(page, "Close this report");
		},
	},
	{
		name: "close-changed",
		async prepare(page, fixtures) {
			await pressExactButton(page, "Close report");
			await closeAsSecondAgent(fixtures);
			await waitForText(page, "no longer possible");
		},
	},
	{
		name: "hold-offline",
		async prepare(page) {
			await disconnect(page);
			await selectMenuAction(page, "Put on hold");
		},
	},
	{
		name: "hold-saving",
		configureDevice: (page) => delayRequests(page, { path: /hold$/ }),
		prepare: sendHold,
	},
	{
		name: "hold-error",
		configureDevice: (page) => failRequests(page, { path: /hold$/ }),
		prepare: sendHold,
	},
	{
		name: "release-hold",
		role: "approver",
		createReport: createHeldReport,
		prepare: (page) => pressExactButton(page, "Release hold"),
	},
	{
		name: "withdraw-approval",
		role: "approver",
		createReport: createHeldReport,
		prepare: (page) => selectMenuAction(page, "Withdraw approval"),
	},
	{
		name: "correct-position-changed",
		async prepare(page, { area, report: { id, lat, lng, version } }) {
			await selectMenuAction(page, "Correct position");
			const correction = { lat: lat + 0.001, lng, address: "41 Foundry Lane", version };
			await area.secondAgent.patch(`/reports/${id}`, correction);
			await waitForText(page, "Updated by someone else");
		},
	},
];

const historyScenes = [
	{
		name: "history-loading",
		configureDevice: (page) => delayRequests(page, HISTORY_REQUEST),
		async prepare(page) {
			await selectMenuAction(page, "History");
			await waitForLoading(page);
		},
	},
	{
		name: "history-error",
		configureDevice: (page) => failRequests(page, HISTORY_REQUEST),
		async prepare(page) {
			await selectMenuAction(page, "History");
			await waitForText(page, "Couldn't load the history");
		},
	},
	{
		name: "history-outdated",
		async prepare(page, fixtures) {
			await pressExactButton(page, "Full history");
			await failRequests(page, HISTORY_REQUEST);
			await closeAsSecondAgent(fixtures);
			await waitForText(page, "The latest events couldn't be loaded");
		},
	},
	{
		name: "history-offline",
		async prepare(page) {
			await pressExactButton(page, "Full history");
			await disconnect(page);
		},
	},
];

export const scenes = [
	...demoScenes,
	...[...detailScenes, ...actionScenes, ...historyScenes].map(createReportScene),
];
