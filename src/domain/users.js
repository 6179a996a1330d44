import { filterByText } from "./search";

const DAY_MS = 24 * 60 * 60 * 1000;
const DUE_SOON_DAY_COUNT = 7;
const WORKFLOW_ROLES = ["agent", "approver", "operator"];

/** Returns the users whose name or email contains `query`. */
export function searchUsers(users, query) {
	return filterByText(users, query, ({ displayName, email }) => [displayName, email]);
}

/** Returns "expired", or the state of the invite's mail. */
export function getInviteState(invite, now = Date.now()) {
	return Date.parse(invite.expiresAt) <= now ? "expired" : invite.deliveryState;
}

export function isInviteUndelivered(invite) {
	return ["retrying", "failed"].includes(getInviteState(invite));
}

/** Returns the roles that a case needs, and that no active user or unexpired invite has. */
export function listVacantRoles(users, invites, now = Date.now()) {
	const roleHolders = [
		...users.filter((user) => user.active),
		...invites.filter((invite) => getInviteState(invite, now) !== "expired"),
	];
	return WORKFLOW_ROLES.filter((role) => !roleHolders.some((holder) => holder.role === role));
}

export function listOpenDeletionRequests(requests) {
	return requests.filter(({ status }) => status === "open");
}

/** Returns the days until the server completes a deletion request, counting a part day as one. */
export function countRemainingDays({ dueAt }, now = Date.now()) {
	return Math.max(0, Math.ceil((Date.parse(dueAt) - now) / DAY_MS));
}

export function isDeletionDueSoon(request) {
	return countRemainingDays(request) <= DUE_SOON_DAY_COUNT;
}
