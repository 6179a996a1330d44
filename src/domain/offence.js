import { computeDistanceMetres } from "./geo";

// Beyond this distance the agent is not at the vehicle, for example back at the office.
const MAX_ON_SITE_METRES = 100;

export function isOnSite(position, report) {
	return computeDistanceMetres(position, report) <= MAX_ON_SITE_METRES;
}

/** `position` is null in a new offence until GPS or the user sets it. */
export function createOffenceValues(offence) {
	if (!offence) {
		const observedAt = new Date().toISOString();
		return { type: "abandoned", motive: "", conditions: [], position: null, observedAt };
	}
	const { type, motive, conditions, lat, lng, observedAt } = offence;
	return { type, motive, conditions, position: { lat, lng }, observedAt };
}

/** An offence without a position of its own takes the report's. */
export function createOffencePayload({ position, motive, ...values }, report) {
	const { lat, lng } = position ?? report;
	return { ...values, motive: motive.trim(), lat, lng };
}

/** Returns the one of the report's `drafts` that is for an offence not yet saved, or undefined. */
export function findNewOffenceDraft(drafts, report) {
	return drafts.find(
		({ type, recordId }) =>
			type === "offence" && !report.offences.some(({ id }) => id === recordId),
	);
}
