const pressButton = (page, name) => page.getByRole("button", { name }).first().click();
const openQueue = (page) => page.getByRole("tab", { name: "Approvals" }).click();

async function openFirstCase(page) {
	await openQueue(page);
	await pressButton(page, /Waiting \d|Just submitted/);
}

/** A scene on a new area, which `arrange(area)` fills; `prepare` receives what it returns. */
function createPrivateScene(name, arrange, prepare) {
	let fixture;
	return {
		name,
		async getUser(preview) {
			const area = await preview.createTestArea();
			fixture = await arrange(area);
			return area.approver;
		},
		prepare: (page) => prepare(page, fixture),
	};
}

async function createCaseWithNotice(area) {
	const report = await area.createReport({ status: "submitted" });
	const photo = await area.uploadPhoto(report, { purpose: "notice" });
	const notice = { photoId: photo.id, placedAt: new Date().toISOString() };
	await area.agent.post(`/reports/${report.id}/notice`, notice);
	return { area, report };
}

async function createLateCollection(area) {
	const report = await area.createReport({ status: "approved" });
	const operation = await area.createOperation({ reports: [report], status: "in_progress" });
	await area.agent.post(`/reports/${report.id}/hold`, { reasonCode: "reported_stolen" });
	const outcome = { operationId: operation.id, outcome: "collected", destination: "North pound" };
	await area.operator.post(`/reports/${report.id}/outcome`, outcome);
}

export const scenes = [
	{ name: "queue", role: "approver", isMain: true, prepare: openQueue },
	{ name: "review", role: "approver", prepare: openFirstCase },
	{
		name: "reject-without-reason",
		role: "approver",
		async prepare(page) {
			await openFirstCase(page);
			await pressButton(page, /^Reject$/);
			await pressButton(page, /^Reject ./);
		},
	},
	{
		...createPrivateScene("running-notice", createCaseWithNotice, async (page) => {
			await openFirstCase(page);
			await pressButton(page, /^Approve$/);
		}),
		isMain: true,
	},
	createPrivateScene("changed", createCaseWithNotice, async (page, { area, report }) => {
		await openFirstCase(page);
		await area.agent.post(`/reports/${report.id}/hold`, { reasonCode: "owner_objection" });
		await page.getByText("This report has changed").waitFor();
	}),
	createPrivateScene("empty-with-late-collection", createLateCollection, async (page) => {
		await openQueue(page);
		await page.getByText("Nothing to approve").waitFor();
	}),
];
