import { signIn } from "../../tests/support/preview.mjs";

const DELTA_REQUEST = { method: "GET", path: "^/reports$" };

export const pressButton = (page, name) => page.getByRole("button", { name }).first().click();
export const openTab = (page, name) => page.getByRole("tab", { name }).click();
export const goOffline = (page) => page.evaluate(() => window.fakeDevice.setConnected(false));

/** Leaves every request that matches `filter`, a `{method, path}`, unanswered. */
export function stallRequests(page, filter) {
	return page.evaluate((filter) => {
		window.fakeDevice.delayRequests({ ...filter, count: Infinity });
	}, filter);
}

/** Answers every request that matches `filter`, a `{method, path}`, with 503. */
export function failRequests(page, filter) {
	return page.evaluate((filter) => {
		window.fakeDevice.stubResponses({ ...filter, count: Infinity }, { status: 503, body: {} });
	}, filter);
}

/** A scene for `role` in a new area, which `arrange(area)` fills; `prepare` receives its result. */
export function createAreaScene({ role, arrange, prepare, ...scene }) {
	let fixture;
	return {
		...scene,
		async getUser(preview) {
			const area = await preview.createTestArea();
			fixture = { area, ...(await arrange?.(area)) };
			return area[role];
		},
		prepare: (page) => prepare(page, fixture),
	};
}

/** The scenes "loading" and "load-error" of the tab `tabName`, before the phone's first sync. */
export function createFirstSyncScenes(role, tabName) {
	const createScene = (name, interceptRequests) => ({
		name,
		async prepare(page, preview) {
			const area = await preview.createTestArea();
			await interceptRequests(page, DELTA_REQUEST);
			await signIn(page, area[role]);
			await openTab(page, tabName);
		},
	});
	return [createScene("loading", stallRequests), createScene("load-error", failRequests)];
}
