export const TOAST_DURATION_MS = 2000;

/** Presses the first button whose name contains `name`. */
export const pressButton = (page, name) => page.getByRole("button", { name }).first().click();
/** Presses the last button, which is the top screen's, whose whole name matches `name`. */
export const pressExactButton = (page, name) =>
	page.getByRole("button", { name, exact: true }).last().click();
export const openTab = (page, name) => page.getByRole("tab", { name }).click();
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

export async function selectMenuAction(page, label) {
	await pressExactButton(page, "More actions");
	await page.getByRole("dialog").getByRole("button", { name: label }).click();
}
