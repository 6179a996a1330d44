// Steps and factories for the scenes of a report's screens.
import { signIn } from "../../tests/support/preview.mjs";

export const TOAST_DURATION_MS = 2000;

/** Matches the whole `name`, unless it is a RegExp. */
export const pressButton = (page, name) =>
	page.getByRole("button", { name, exact: true }).last().click();
export const selectOption = (page, name) => page.getByRole("radio", { name }).click();
export const fillField = (page, label, text) => page.getByLabel(label, { exact: true }).fill(text);
export const waitForText = (page, text) =>
	page.getByText(text).filter({ visible: true }).first().waitFor();
export const waitForLoading = (page) => page.getByLabel("Loading").last().waitFor();

export function scrollToText(page, text) {
	return page
		.getByText(text, { exact: true })
		.last()
		.evaluate((element) => element.scrollIntoView({ block: "center" }));
}

export function callDevice(page, method, ...args) {
	return page.evaluate(
		async ([name, values]) => {
			await window.fakeDevice[name](...values);
		},
		[method, args],
	);
}

export const disconnect = (page) => callDevice(page, "setConnected", false);
export const reconnect = (page) => callDevice(page, "setConnected", true);

export function delayRequests(page, filter) {
	return callDevice(page, "delayRequests", { count: Infinity, ...filter });
}

export function failRequests(page, filter) {
	const response = { status: 503, body: {} };
	return callDevice(page, "stubResponses", { count: Infinity, ...filter }, response);
}

/** The app reads the permission at launch, so this restarts it. */
export async function denyLocation(page) {
	await callDevice(page, "setPermission", "location", "denied");
	await page.reload();
	await page.waitForFunction(() => window.fakeDevice);
}

export async function selectMenuAction(page, label) {
	await pressButton(page, "More actions");
	await page.getByRole("dialog").getByRole("button", { name: label }).click();
}

export function closeAsSecondAgent({ area, report }) {
	return area.secondAgent.post(`/reports/${report.id}/close`, { reasonCode: "vehicle_absent" });
}

/**
 * A scene in an area of its own, which starts on the detail of the report that `createReport(area)`
 * returns. `configureDevice(page)` runs before sign-in. `prepare` gets `(page, {area, report})`.
 */
export function createReportScene({
	role = "agent",
	createReport = (area) => area.createReport({ status: "inspected" }),
	configureDevice,
	prepare,
	...scene
}) {
	return {
		...scene,
		async prepare(page, preview) {
			const area = await preview.createTestArea();
			const report = await createReport(area);
			await configureDevice?.(page);
			await signIn(page, area[role]);
			await pressButton(page, new RegExp(report.address));
			await waitForText(page, `Report ${report.referenceNumber}`);
			await prepare?.(page, { area, report });
		},
	};
}
