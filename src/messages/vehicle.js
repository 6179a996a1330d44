import { joinParts } from "./format";
import { VEHICLE_CONDITION_OPTIONS } from "./options";

/** Returns "Red Ford Fiesta", or an empty string when none of those is known. */
export function formatVehicleName(sheet) {
	return [...new Set([sheet?.colour, sheet?.make, sheet?.model])].filter(Boolean).join(" ");
}

/** Returns "Red Ford Fiesta · Damaged", or the report's origin before it has a sheet. */
export function describeVehicle({ sheet, source }) {
	const condition = VEHICLE_CONDITION_OPTIONS[sheet?.condition]?.label;
	const origin = source === "public" ? "Reported by a resident" : "Found in the field";
	return joinParts(formatVehicleName(sheet), condition) || origin;
}

/** Names the vehicle in a confirmation: "KX09-RTV (Red Ford Fiesta) at 14 Foundry Lane". */
export function identifyVehicle({ sheet, address }) {
	const name = formatVehicleName(sheet);
	const identity = sheet?.plate && name ? `${sheet.plate} (${name})` : sheet?.plate || name;
	return `${identity || "The vehicle"} at ${address}`;
}
