import { signIn } from "../../tests/support/preview.mjs";
import { delayRequests, failRequests } from "./deviceSteps.mjs";
import { openTab, pressButton, pressExactButton, waitForText } from "./pageSteps.mjs";

const DELTA_REQUEST = { method: "GET", path: "^/reports$" };

/** Returns a scene's `getUser`, for the user `name` of a new test area. */
export const createUserGetter = (name) => async (preview) => (await preview.createTestArea())[name];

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
	return [createScene("loading", delayRequests), createScene("load-error", failRequests)];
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
			await pressExactButton(page, new RegExp(report.address));
			await waitForText(page, `Report ${report.referenceNumber}`);
			await prepare?.(page, { area, report });
		},
	};
}

/**
 * Returns `createScene(name, buttonNames, options)`. Its scene runs `before`, opens the tab, presses
 * the buttons, runs `after` and waits for `readyText`.
 */
export function createTabSceneFactory(tabName, role) {
	return (name, buttonNames, { before, after, readyText, ...scene } = {}) => ({
		name,
		role,
		...scene,
		async prepare(page) {
			// The area's name precedes the dot once the first sync has stored the area.
			await waitForText(page, / · Live$/);
			await before?.(page);
			await openTab(page, tabName);
			for (const buttonName of buttonNames) await pressButton(page, buttonName);
			await after?.(page);
			if (readyText) await waitForText(page, readyText);
		},
	});
}

/** Returns the loading and error scenes of a screen that fetches `path`. */
export function createQueryScenes(createScene, name, buttonNames, path) {
	return [
		createScene(`${name}-loading`, buttonNames, {
			before: (page) => delayRequests(page, { path }),
		}),
		createScene(`${name}-error`, buttonNames, {
			before: (page) => failRequests(page, { path }),
			readyText: "Retry",
		}),
	];
}
