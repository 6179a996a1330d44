import { failRequests, openTab, pressButton, stallRequests } from "./sceneSteps.mjs";

export const fillField = (page, label, text) => page.getByLabel(label, { exact: true }).fill(text);
export const waitForText = (page, text) => page.getByText(text).last().waitFor();

/** Returns a scene's `getUser`, for the user `name` of a new test area. */
export const createUserGetter = (name) => async (preview) => (await preview.createTestArea())[name];

export function stubResponses(page, path, response) {
	return page.evaluate(
		([path, response]) => void window.fakeDevice.stubResponses({ path, count: Infinity }, response),
		[path, response],
	);
}

export function setNextDocument(page, name, text) {
	const result = { name, text, mimeType: "text/plain" };
	return page.evaluate((document) => window.fakeDevice.setNextDocumentResult(document), result);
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
			before: (page) => stallRequests(page, { path }),
		}),
		createScene(`${name}-error`, buttonNames, {
			before: (page) => failRequests(page, { path }),
			readyText: "Retry",
		}),
	];
}
