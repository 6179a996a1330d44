import axe from "axe-core";

const SERIOUS_IMPACTS = ["serious", "critical"];

/** Returns one line for each element of `page` with a serious or critical axe finding. */
export async function listSeriousFindings(page) {
	await page.evaluate(axe.source);
	const { violations } = await page.evaluate(() =>
		window.axe.run(document, { resultTypes: ["violations"] }),
	);
	return violations
		.filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
		.flatMap(({ id, nodes }) =>
			nodes.map((node) => `${id}: ${node.any[0]?.message ?? ""} ${node.html.slice(0, 160)}`),
		);
}
