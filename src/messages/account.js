import { MIN_PASSWORD_LENGTH } from "../domain/account";
import { formatCount, formatDate } from "./format";

export const EMAIL_FORMAT_MESSAGE = "Enter an email address, such as name@example.org";

export const PASSWORD_LENGTH_MESSAGE = `Use at least ${MIN_PASSWORD_LENGTH} characters`;

export const ACCOUNT_ERROR_MESSAGES = {
	rate_limit_exceeded: "Too many attempts. Wait 15 minutes and try again.",
	account_has_area:
		"The invited email already has an account in an area, so nothing was changed. Sign in with it, or ask for an invite to another email.",
	last_admin:
		"You are your area's only administrator. Make someone else an administrator first, in Admin.",
};

export const ACCOUNT_FIELD_ERROR_MESSAGES = {
	incorrect_password: "This isn't your current password",
	existing_account_password: "The invited email already has an account. Enter its password",
};

/** By the error code with which the server ended the session. */
export const SESSION_END_MESSAGES = {
	account_deactivated: {
		title: "Your account has been deactivated",
		message: "Cases were removed from this phone. Ask your administrator if this is a mistake.",
	},
	unauthenticated: {
		title: "Your session has ended",
		message: "Sign in again. Changes that you hadn't sent are still on this phone.",
	},
};

/** Adds a zero-width space, so that a long address wraps before its "@" and not inside a word. */
export function formatEmail(email) {
	return email.replace("@", "\u200B@");
}

/** Returns "2 unsent changes and 1 draft". */
export function describeUnsentWork({ itemCount, draftCount }) {
	return [
		itemCount > 0 && formatCount(itemCount, "unsent change"),
		draftCount > 0 && formatCount(draftCount, "draft"),
	]
		.filter(Boolean)
		.join(" and ");
}

export function describeDeletionDeadline({ dueAt }) {
	return `Your account will be deleted by ${formatDate(dueAt)}`;
}
