export const mapColors = {
	light: {
		land: "#ECE8DF",
		road: "#FFFFFF",
		park: "#CFE3C3",
		water: "#BCD9EE",
		label: "#6D6359",
	},
	dark: {
		land: "#0F1A2E",
		road: "#22304D",
		park: "#12301F",
		water: "#0A2745",
		label: "#8A9AB5",
	},
};

/** Returns the Google Maps style array used on Android. Apple Maps has its own dark style. */
export function createMapStyle(isDark) {
	const { land, road, park, water, label } = mapColors[isDark ? "dark" : "light"];
	return [
		{ elementType: "geometry", stylers: [{ color: land }] },
		{ elementType: "labels.text.fill", stylers: [{ color: label }] },
		{ elementType: "labels.text.stroke", stylers: [{ color: land }] },
		{ featureType: "poi", elementType: "labels", stylers: [{ visibility: "off" }] },
		{ featureType: "poi.park", elementType: "geometry", stylers: [{ color: park }] },
		{ featureType: "road", elementType: "geometry", stylers: [{ color: road }] },
		{ featureType: "transit", elementType: "labels.icon", stylers: [{ visibility: "off" }] },
		{ featureType: "water", elementType: "geometry", stylers: [{ color: water }] },
	];
}
