/** The swatch of each colour name that the vehicle sheet offers. */
export const VEHICLE_COLORS = {
	Black: "#141414",
	White: "#FFFFFF",
	Silver: "#BBBEC5",
	Grey: "#6B7079",
	Blue: "#27508F",
	Red: "#B5332E",
	Green: "#2F6B45",
	Yellow: "#E3B93A",
	Orange: "#DD7526",
	Brown: "#6F4B32",
};
