import { getTimezoneCity } from "../domain/timezones";
import { getErrorMessage } from "./errors";
import { formatCount } from "./format";

const TOO_DETAILED_MESSAGE =
	"The boundary has too much detail: over 100,000 points or 5,000 parts. Merge its districts or simplify it, then import it again.";

export const AREA_ERROR_MESSAGES = {
	unknown_timezone: "Choose a time zone from the list",
	version_conflict:
		"The area was changed while you were editing. Save again to apply your changes on top.",
};

export const BOUNDARY_ERROR_MESSAGES = {
	self_intersection: "The boundary crosses itself. Move or delete points until no lines cross.",
	too_few_vertices: "The boundary needs at least 3 different points.",
	empty_boundary: "These points don't enclose an area. Move them apart.",
	too_many_vertices: TOO_DETAILED_MESSAGE,
	too_many_rings: TOO_DETAILED_MESSAGE,
	invalid_geojson: "This isn't a GeoJSON file. Convert a Shapefile or KML to GeoJSON first.",
	projected_coordinates:
		"This file uses projected coordinates. Export it in WGS 84 (EPSG:4326) and try again.",
	invalid_coordinates: "This file's coordinates aren't valid longitudes and latitudes.",
	no_polygon: "This file has only points or lines. Export the boundary as an area.",
	payload_too_large: "The file is over 20 MB. Simplify the boundary and try again.",
	boundary_hides_approved_reports:
		"A vehicle outside this boundary has just been approved for removal, so it can't be saved.",
	version_conflict:
		"The area was changed while you were editing. Save again to use your boundary anyway.",
};

const ADDRESS_ERROR_MESSAGES = {
	invalid_encoding: "The file's text can't be read. Save it as “CSV UTF-8” and try again.",
	missing_columns: "The file needs columns named address, latitude and longitude.",
	no_addresses: "No row has both an address and usable coordinates.",
	addresses_outside_area:
		"None of these addresses is in your area. Check the town, and that latitude and longitude aren't swapped.",
	payload_too_large: "The file is over 100 MB. Keep only your area's addresses and try again.",
};

export const SKIPPED_ADDRESS_REASONS = {
	missing_address: "No address or street",
	invalid_address: "Address too long or unreadable",
	missing_coordinates: "No coordinates",
	invalid_coordinates: "Coordinates aren't decimal degrees",
	too_many_columns: "More values than columns",
};

/** A refused file or shape names its cause in a field error, which takes precedence. */
function getCauseMessage(error, messages) {
	return messages[error.fieldErrors?.[0]?.code] ?? getErrorMessage(error, messages);
}

export function describeBoundaryError(error) {
	return getCauseMessage(error, BOUNDARY_ERROR_MESSAGES);
}

export function describeAddressError(error) {
	const cause = error.fieldErrors?.[0];
	if (cause?.code !== "invalid_csv") return getCauseMessage(error, ADDRESS_ERROR_MESSAGES);
	return `Line ${cause.params.lineNumber} has a misplaced quotation mark. Correct it, or save the file again from your spreadsheet.`;
}

export function describeTimezone(name) {
	return name.includes("/") ? `${getTimezoneCity(name)} time` : name;
}

export function formatAddressCount(count) {
	return `${count.toLocaleString("en-GB")} ${count === 1 ? "address" : "addresses"}`;
}

export function describeNoticePeriod(dayCount) {
	return dayCount === 0 ? "No notice period" : `${dayCount}-day notice`;
}

export function describeHiddenReports(hiddenCount) {
	if (hiddenCount === 0) return "No report will be hidden.";
	return `${formatCount(hiddenCount, "report")} outside the new boundary will be hidden from everyone. Nothing is deleted: a report returns when the boundary covers it again.`;
}

export function describeBlockingReports(blockingCount) {
	return `It would hide ${formatCount(blockingCount, "vehicle")} approved for removal. A vehicle must stay inside until it is collected or its approval is withdrawn.`;
}
