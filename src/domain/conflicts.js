import isEqual from "fast-deep-equal";

import { pickFields } from "../utils/objects";
import { EDITABLE_FIELDS, EMPTY_SHEET } from "./records";

/** A choice is "mine" or "theirs". The side that changed is the default; the user's, if both did. */
export function getDefaultChoice(name, { base, mine }) {
	return base && isEqual(mine[name], base[name]) ? "theirs" : "mine";
}

export function isFieldDifferent(name, { mine, theirs }) {
	return !isEqual(mine[name], theirs[name]);
}

/** Returns the values of a sheet or an offence in the units that a user chooses between. */
export function extractChoiceValues(type, record) {
	if (type === "sheet") return pickFields({ ...EMPTY_SHEET, ...record }, EDITABLE_FIELDS.sheet);
	if (!record) return null;
	const { lat, lng, observedAt, ...values } = pickFields(record, EDITABLE_FIELDS.offence);
	// The server and the app serialise the same instant differently.
	return { ...values, position: { lat, lng }, observedAt: new Date(observedAt).toISOString() };
}

/** The inverse of `extractChoiceValues`. */
export function buildChoicePayload({ position, ...values }) {
	return { ...values, ...position };
}
