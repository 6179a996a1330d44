export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 256;

const ACCOUNT_LINK_PATTERN = /^kerbline:\/\/(invite|reset-password)\/?(\?|$)/i;
// A mail scanner wraps a link in its own URL, which percent-encodes the equals sign.
const CODE_PARAMETER_PATTERN = /code(?:=|%3D)([0-9a-f]{32})/i;

function findCodeParameter(text) {
	return CODE_PARAMETER_PATTERN.exec(text)?.[1].toLowerCase();
}

/** Returns the invite or reset code in `text`, which is a code or contains a link with one. */
export function extractCode(text) {
	return findCodeParameter(text) ?? text.replace(/\s/g, "").toLowerCase();
}

/** Returns `{kind: "invite" | "reset-password", code}`, or null for any other `url`. */
export function parseAccountLink(url) {
	const match = ACCOUNT_LINK_PATTERN.exec(url ?? "");
	return match && { kind: match[1].toLowerCase(), code: findCodeParameter(url) ?? "" };
}
