import { readFileSync } from "node:fs";
import path from "node:path";

const COLUMN_COUNT = 6;
const IMAGES_PER_SHEET = 12;
const COLUMN_WIDTH = 330;

function renderFigure(imagePath) {
	const source = `data:image/png;base64,${readFileSync(imagePath, "base64")}`;
	const caption = path.basename(imagePath, ".png");
	return `<figure style="margin:4px">${caption}<img src="${source}" width="100%"></figure>`;
}

/** Writes `imagePaths` side by side to `<pathPrefix>-sheet-1.png` and following files. */
export async function writeContactSheets(browser, imagePaths, pathPrefix) {
	const viewport = { width: COLUMN_COUNT * COLUMN_WIDTH, height: 100 };
	const page = await browser.newPage({ viewport });
	const style = `margin:0;background:#bbb;font:12px sans-serif;display:grid;grid-template-columns:repeat(${COLUMN_COUNT},1fr)`;
	for (let start = 0; start < imagePaths.length; start += IMAGES_PER_SHEET) {
		const figures = imagePaths.slice(start, start + IMAGES_PER_SHEET).map(renderFigure);
		await page.setContent(`<body style="${style}">${figures.join("")}</body>`);
		const sheetPath = `${pathPrefix}-sheet-${start / IMAGES_PER_SHEET + 1}.png`;
		await page.screenshot({ path: sheetPath, fullPage: true });
		console.log(sheetPath);
	}
	await page.close();
}
