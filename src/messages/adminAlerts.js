import { getFeedHealth } from "../domain/feed";
import {
	countRemainingDays,
	isDeletionDueSoon,
	isInviteUndelivered,
	listOpenDeletionRequests,
} from "../domain/users";
import { describeFeedFailure } from "./feed";
import { formatCount, joinParts } from "./format";
import { describeRemainingDays } from "./users";

function createFeedAlert(feed) {
	if (!feed || getFeedHealth(feed) !== "failing") return null;
	return {
		routeName: "PublicFeed",
		icon: "alert-circle",
		tone: "error",
		title: "The public feed has a problem",
		subtitle: describeFeedFailure(feed.lastError),
	};
}

function createInviteAlert(invites) {
	const undeliveredInvites = invites.filter(isInviteUndelivered);
	if (undeliveredInvites.length === 0) return null;
	return {
		routeName: "Invites",
		icon: "mail-unread",
		tone: "error",
		title: `${formatCount(undeliveredInvites.length, "invite")} not delivered`,
		subtitle: undeliveredInvites.length === 1 ? undeliveredInvites[0].email : null,
	};
}

function createDeletionAlert(requests) {
	const openRequests = listOpenDeletionRequests(requests);
	if (openRequests.length === 0) return null;
	const [nextRequest] = openRequests.sort((a, b) => countRemainingDays(a) - countRemainingDays(b));
	return {
		routeName: "DeletionRequests",
		icon: "time",
		tone: isDeletionDueSoon(nextRequest) ? "error" : "warning",
		title: `${formatCount(openRequests.length, "account")} to delete`,
		subtitle: joinParts(nextRequest.userDisplayName, describeRemainingDays(nextRequest)),
	};
}

/** Returns what needs the admin's attention. Data that has not loaded gives no alert. */
export function listAdminAlerts({ feed, invites = [], deletionRequests = [] }) {
	return [
		createFeedAlert(feed),
		createInviteAlert(invites),
		createDeletionAlert(deletionRequests),
	].filter(Boolean);
}
