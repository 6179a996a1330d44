import { normalizePlate, normalizeVin } from "./identifiers";

/** Returns typed sheet values as the server will store them. */
export function normalizeSheet(values) {
	return {
		...values,
		plate: normalizePlate(values.plate),
		vin: normalizeVin(values.vin),
		make: values.make.trim(),
		model: values.model.trim(),
		colour: values.colour.trim(),
		notes: values.notes.trim(),
	};
}
