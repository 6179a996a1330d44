import { countRemainingDays } from "../domain/users";
import { formatCount } from "./format";

export const USER_ERROR_MESSAGES = {
	last_admin: "This is the area's only administrator. Make someone else an administrator first.",
	version_conflict: "This account has just changed. Check the latest details and try again.",
	not_found: "This account has been deleted.",
};

export const INVITE_ERROR_MESSAGES = {
	not_found: "This invite has already been accepted or revoked.",
};

export const INVITE_STATE_OPTIONS = {
	queued: { label: "Sending", icon: "time-outline", tone: "neutral" },
	sent: { label: "Sent", icon: "checkmark", tone: "success" },
	retrying: {
		label: "Delayed",
		icon: "refresh",
		tone: "warning",
		advice:
			"The email hasn't gone out yet. Kerbline keeps trying. If this lasts, ask whoever runs your server to check its mail settings.",
	},
	failed: {
		label: "Failed",
		icon: "alert-circle",
		tone: "error",
		advice: "The mail server refused this address. If it is misspelt, revoke it and invite again.",
	},
	expired: {
		label: "Expired",
		icon: "hourglass-outline",
		tone: "neutral",
		advice: "The link no longer works. Resend the invite to give them a new one.",
	},
};

export function describeRemainingDays(request) {
	const dayCount = countRemainingDays(request);
	return dayCount === 0 ? "Due now" : `${formatCount(dayCount, "day")} left`;
}
