/** Drags the mouse through `points`, which are fractions of the canvas. One point is a click. */
export async function drawWithMouse(page, points) {
	const canvas = page.getByRole("img", { name: / outline: / }).last();
	const { x, y, width, height } = await canvas.boundingBox();
	const [start, ...rest] = points.map((point) => [x + point[0] * width, y + point[1] * height]);
	await page.mouse.move(...start);
	await page.mouse.down();
	for (const position of rest) await page.mouse.move(...position, { steps: 3 });
	await page.mouse.up();
}

/** Opens the drawing of the report at `address` from the Reports tab. */
export async function openDrawing(page, address) {
	await page.getByRole("button", { name: new RegExp(address) }).click();
	await page.getByRole("button", { name: /^Damage drawing/ }).click();
	await page.getByRole("img", { name: / outline: / }).waitFor();
}
