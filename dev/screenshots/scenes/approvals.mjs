import { delayRequests, disconnect, failRequests } from "../deviceSteps.mjs";
import { openTab, pressButton } from "../pageSteps.mjs";
import { createAreaScene, createFirstSyncScenes } from "../sceneFactories.mjs";

const DECISION_REQUEST = { method: "POST", path: "/decision$" };
const HOLD = { reasonCode: "owner_objection", note: "The owner is in hospital until Friday" };

const openQueue = (page) => openTab(page, "Approvals");

async function openFirstCase(page) {
	await openQueue(page);
	await pressButton(page, /Waiting \d|Just submitted/);
}

async function approveOpenCase(page) {
	await pressButton(page, /^Approve$/);
	await pressButton(page, /^Approve ./);
}

async function createCase(area) {
	const report = await area.createReport({ status: "submitted", photoCount: 2 });
	const photo = await area.uploadPhoto(report, { purpose: "notice" });
	const notice = { photoId: photo.id, placedAt: new Date().toISOString() };
	return { report, placeNotice: () => area.agent.post(`/reports/${report.id}/notice`, notice) };
}

async function createTwoCases(area) {
	await area.createReport({ status: "submitted" });
	const sheet = { plate: "YP57-OAC" };
	await area.createReport({ status: "submitted", address: "88 Alder Road", sheet });
}

async function createHeldReport(area, status) {
	const report = await area.createReport({ status });
	await area.agent.post(`/reports/${report.id}/hold`, HOLD);
}

async function createLateCollection(area) {
	const report = await area.createReport({ status: "approved" });
	const operation = await area.createOperation({ reports: [report], status: "in_progress" });
	await area.agent.post(`/reports/${report.id}/hold`, HOLD);
	const outcome = { operationId: operation.id, outcome: "collected", destination: "North pound" };
	await area.operator.post(`/reports/${report.id}/outcome`, outcome);
}

/** A scene in a new area, whose `prepare` starts on the queue's first case. */
function createReviewScene({ arrange = createCase, prepare, ...scene }) {
	return createAreaScene({
		...scene,
		role: "approver",
		arrange,
		async prepare(page, fixture) {
			await openFirstCase(page);
			await prepare?.(page, fixture);
		},
	});
}

export const scenes = [
	{
		name: "queue",
		role: "approver",
		isMain: true,
		async prepare(page) {
			await openQueue(page);
			const firstCase = page.getByRole("button", { name: /Waiting \d/ }).first();
			await firstCase.locator("img").first().waitFor({ state: "attached" });
		},
	},
	...createFirstSyncScenes("approver", "Approvals"),
	createAreaScene({
		name: "empty-with-late-collection",
		role: "approver",
		arrange: createLateCollection,
		async prepare(page) {
			await openQueue(page);
			await page.getByText("Nothing to approve").waitFor();
		},
	}),
	{ name: "review", role: "approver", prepare: openFirstCase },
	createReviewScene({
		name: "reject-without-reason",
		async prepare(page) {
			await pressButton(page, /^Reject$/);
			await pressButton(page, /^Reject ./);
		},
	}),
	createReviewScene({
		name: "running-notice",
		isMain: true,
		arrange: async (area) => (await createCase(area)).placeNotice(),
		prepare: (page) => pressButton(page, /^Approve$/),
	}),
	createReviewScene({ name: "held", arrange: (area) => createHeldReport(area, "submitted") }),
	createReviewScene({
		name: "held-duplicate",
		async arrange(area) {
			await createHeldReport(area, "inspected");
			await area.createReport({ status: "submitted" });
		},
	}),
	createReviewScene({
		name: "offline",
		async prepare(page) {
			await pressButton(page, /^Approve$/);
			await disconnect(page);
		},
	}),
	createReviewScene({
		name: "saving",
		async prepare(page) {
			await delayRequests(page, DECISION_REQUEST);
			await approveOpenCase(page);
		},
	}),
	createReviewScene({
		name: "save-error",
		async prepare(page) {
			await failRequests(page, DECISION_REQUEST);
			await approveOpenCase(page);
			await page.getByText(/not responding/).waitFor();
		},
	}),
	createReviewScene({
		name: "next-case",
		arrange: createTwoCases,
		async prepare(page) {
			await approveOpenCase(page);
			await page.getByRole("heading", { name: /^Review \d+-0002$/ }).waitFor();
		},
	}),
	createReviewScene({
		name: "changed",
		async prepare(page, { placeNotice }) {
			await placeNotice();
			await page.getByText("This report has changed").waitFor();
		},
	}),
	createReviewScene({
		name: "closed-meanwhile",
		async prepare(page, { area, report }) {
			await area.agent.post(`/reports/${report.id}/close`, { reasonCode: "moved_by_owner" });
			await page.getByText("This report no longer needs a decision").waitFor();
		},
	}),
];
