const WHITE = "#FFFFFF";
const INK = "#1B1916";
const NAVY = "#0D1424";
const BRAND_BLUE = "#1A6BFF";

function addAlpha(hexColor, opacity) {
	const alpha = Math.round(opacity * 255);
	return `${hexColor}${alpha.toString(16).padStart(2, "0")}`;
}

function blendColors(hexColor, baseHexColor, opacity) {
	const channels = [1, 3, 5].map((offset) => {
		const [value, baseValue] = [hexColor, baseHexColor].map((color) =>
			parseInt(color.slice(offset, offset + 2), 16),
		);
		return Math.round(value * opacity + baseValue * (1 - opacity));
	});
	return `rgb(${channels.join(", ")})`;
}

/**
 * A tone is a text colour with a tint of itself as fill and as outline.
 * The fill is opaque, so the text has the same contrast on a card and on the screen background.
 */
function createTones(textColors, cardColor, fillOpacity) {
	return Object.fromEntries(
		Object.entries(textColors).map(([name, text]) => [
			name,
			{ text, fill: blendColors(text, cardColor, fillOpacity), outline: addAlpha(text, 0.3) },
		]),
	);
}

const lightStatusColors = {
	new: "#0A54D8",
	inspected: "#0B6A80",
	submitted: "#8C5500",
	approved: "#456B0B",
	scheduled: "#7030DC",
	collected: "#0A704E",
	not_found: "#B8281F",
	closed_invalid: "#665C53",
};

const darkStatusColors = {
	new: "#60A5FA",
	inspected: "#22D3EE",
	submitted: "#F59E0B",
	approved: "#A3E635",
	scheduled: "#B79CFF",
	collected: "#34D399",
	not_found: "#F87171",
	closed_invalid: "#9CA3AF",
};

/** Colours of things that look the same in both themes: plates, pins, the camera, drawings. */
const fixedColors = {
	primary: BRAND_BLUE,
	onPrimary: WHITE,
	destructive: "#C72C22",
	paper: WHITE,
	ink: INK,
	pins: lightStatusColors,
	areaFill: addAlpha(BRAND_BLUE, 0.07),
	mediaBackground: "#000000",
	mediaScrim: "rgba(0, 0, 0, 0.6)",
	onMedia: WHITE,
};

export const lightPalette = {
	...fixedColors,
	background: "#F0EDE7",
	card: WHITE,
	input: "#F7F4EF",
	secondaryButton: "#F7F4EF",
	floatingButton: WHITE,
	outline: "#E2DDD6",
	inputOutline: "#8C8378",
	text: INK,
	textSecondary: "#6D6359",
	accent: "#0056F4",
	success: "#0A7350",
	warning: "#935900",
	error: "#C72C22",
	backdrop: "rgba(27, 25, 22, 0.45)",
	shadow: "0 2px 10px rgba(92, 74, 58, 0.08)",
	raisedShadow: "0 4px 16px rgba(27, 25, 22, 0.2)",
	tones: {
		...createTones(
			{
				...lightStatusColors,
				accent: "#0A54D8",
				success: "#0A704E",
				error: "#B8281F",
				neutral: "#665C53",
			},
			WHITE,
			0.1,
		),
		// A tint of this text colour would be the same beige as the screen background.
		warning: { text: "#8C5500", fill: "#FDEBC8", outline: "#E5BF7A" },
	},
};

export const darkPalette = {
	...fixedColors,
	background: "#060B18",
	card: NAVY,
	input: "#0A1020",
	secondaryButton: "#17223B",
	floatingButton: "#24345A",
	outline: "rgba(255, 255, 255, 0.07)",
	inputOutline: "#5B6B88",
	text: WHITE,
	textSecondary: "#8A9AB5",
	accent: "#60A5FA",
	success: "#34D399",
	warning: "#F59E0B",
	error: "#F87171",
	backdrop: "rgba(0, 0, 0, 0.65)",
	shadow: "0 2px 10px rgba(0, 0, 0, 0.25)",
	raisedShadow: "0 4px 16px rgba(0, 0, 0, 0.5)",
	tones: createTones(
		{
			...darkStatusColors,
			accent: "#60A5FA",
			success: "#34D399",
			warning: "#F59E0B",
			error: "#F87171",
			neutral: "#9CA3AF",
		},
		NAVY,
		0.14,
	),
};
