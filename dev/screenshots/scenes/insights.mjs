const pressButton = (page, name) => page.getByRole("button", { name }).first().click();
const openTab = (page) => page.getByRole("tab", { name: "Insights" }).click();

async function openInsights(page) {
	await openTab(page);
	await page.getByText("Open by status").waitFor();
}

export const scenes = [
	{ name: "overview", role: "agent", isMain: true, prepare: openInsights },
	{
		name: "weeks",
		role: "agent",
		isMain: true,
		async prepare(page) {
			await openInsights(page);
			await pressButton(page, "Previous week");
			await page.getByText(/^Medians run/).scrollIntoViewIfNeeded();
		},
	},
	{
		name: "report-list",
		role: "agent",
		async prepare(page) {
			await openInsights(page);
			await pressButton(page, /^Inspected: /);
			await page.getByRole("heading", { name: /^\d+ reports$/ }).waitFor();
		},
	},
	{
		name: "export",
		role: "agent",
		isMain: true,
		async prepare(page) {
			await openTab(page);
			await pressButton(page, "Export");
		},
	},
	{
		name: "empty",
		getUser: async (preview) => (await preview.createTestArea()).agent,
		async prepare(page) {
			await openTab(page);
			await page.getByText("Nothing to chart yet").waitFor();
		},
	},
	{
		name: "offline",
		role: "agent",
		async prepare(page) {
			await page.evaluate(() => window.fakeDevice.setConnected(false));
			await openTab(page);
		},
	},
];
