const PLATE_PATTERN = /^[\p{L}\p{N}-]{4,12}$/u;
const VIN_PATTERN = /^[A-Z0-9]{5,17}$/;

/** Returns the stored form of a typed plate, or null when it is blank. */
export function normalizePlate(text) {
	return (text ?? "").trim().toUpperCase().normalize("NFC").replace(/\s+/g, "-") || null;
}

export function isValidPlate(text) {
	const plate = normalizePlate(text);
	return plate === null || (PLATE_PATTERN.test(plate) && /[^-]/.test(plate));
}

/** Returns the stored form of a typed VIN, or null when it is blank. */
export function normalizeVin(text) {
	return (text ?? "").replace(/[\s-]/g, "").toUpperCase() || null;
}

export function isValidVin(text) {
	const vin = normalizeVin(text);
	return vin === null || VIN_PATTERN.test(vin);
}
