import { formatDateTime } from "./format";
import {
	OFFENCE_CONDITION_OPTIONS,
	OFFENCE_TYPE_OPTIONS,
	RECOVERY_FLAG_OPTIONS,
	VALUE_BAND_OPTIONS,
	VEHICLE_CONDITION_OPTIONS,
	VEHICLE_TYPE_OPTIONS,
} from "./options";

const formatDegrees = (degrees) => degrees.toFixed(5);

/** How each record's fields read in history, conflicts and the sync list. */
const FIELDS = {
	sheet: {
		plate: { label: "Plate" },
		make: { label: "Make" },
		model: { label: "Model" },
		colour: { label: "Colour" },
		type: { label: "Vehicle type", options: VEHICLE_TYPE_OPTIONS },
		condition: { label: "Condition", options: VEHICLE_CONDITION_OPTIONS },
		valueBand: { label: "Estimated value", options: VALUE_BAND_OPTIONS },
		vin: { label: "VIN" },
		recoveryFlags: { label: "For the crew", options: RECOVERY_FLAG_OPTIONS },
		notes: { label: "Notes" },
	},
	offence: {
		type: { label: "Offence type", options: OFFENCE_TYPE_OPTIONS },
		motive: { label: "Motive" },
		conditions: { label: "Conditions", options: OFFENCE_CONDITION_OPTIONS },
		lat: { label: "Latitude", format: formatDegrees },
		lng: { label: "Longitude", format: formatDegrees },
		observedAt: { label: "Observed", format: formatDateTime },
	},
};

export function getFieldLabel(recordType, fieldName) {
	return FIELDS[recordType][fieldName].label;
}

/** Returns the value as the user reads it, or null when it is empty. */
export function formatFieldValue(recordType, fieldName, value) {
	const { options, format = String } = FIELDS[recordType][fieldName];
	const values = [value].flat().filter((item) => item !== null && item !== undefined);
	return values.map((item) => (options ? options[item].label : format(item))).join(", ") || null;
}
