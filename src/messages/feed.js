export const FEED_PROTOCOL_OPTIONS = {
	fixmystreet: {
		label: "FixMyStreet",
		icon: "megaphone-outline",
		description: "Sends reports here and shows their progress",
	},
	markaspot: {
		label: "Mark-a-Spot",
		icon: "location-outline",
		description: "Kerbline fetches reports and sends their progress",
	},
	georeport: {
		label: "Other Open311 system",
		icon: "globe-outline",
		description: "Kerbline fetches reports through GeoReport v2",
	},
};

export const FEED_HEALTH_OPTIONS = {
	unconfigured: { label: "Not set up", icon: "remove-circle-outline", tone: "neutral" },
	waiting: { label: "No activity yet", icon: "time-outline", tone: "warning" },
	working: { label: "Working", icon: "checkmark-circle", tone: "success" },
	failing: { label: "Needs attention", icon: "alert-circle", tone: "error" },
};

export const GEOREPORT_NOTE =
	"This kind of system can't take updates, so residents won't see their report's progress.";

const FEED_FAILURE_MESSAGES = {
	host_not_allowed:
		"The feed or one of its photos leads to an address that your server may not contact. Check the web address, or ask whoever runs the server.",
	unreachable: "The public system can't be reached. Check its web address.",
	timeout: "The public system took too long to answer.",
	key_refused: "A key or the jurisdiction was refused. Check that both systems have the same one.",
	rate_limited: "The public system asked Kerbline to slow down. It will try again shortly.",
	http_error: "The public system answered with an error.",
	invalid_response: "The answer wasn't an Open311 feed. Check the web address.",
	incomplete_read: "The feed is too long to read in full. Enter service codes to narrow it.",
	update_refused: "The public system refused a status update. It may have deleted that report.",
	photo_unusable: "A resident's photo couldn't be read.",
};

const FEED_FIELD_ERROR_MESSAGES = {
	invalid_url: "Enter a full web address, with nothing after a ? or #",
	https_required: "The address must start with https://",
	too_long: "Enter at most 50 codes",
};

export const SKIPPED_ROW_REASONS = {
	outside_area: "Outside your area",
	missing_position: "No position",
	missing_id: "No reference",
	malformed: "Unreadable",
};

function describeRefusedHost(host) {
	return `Your server may not contact ${host}. Ask whoever runs the server to allow it`;
}

export function describeFeedFailure({ code, refusedHost }) {
	return refusedHost ? `${describeRefusedHost(refusedHost)}.` : FEED_FAILURE_MESSAGES[code];
}

/** Returns messages by field error code, for the `error` of a save over the stored `feed`. */
export function getFeedFieldErrorMessages(feed, error) {
	const { field, code, params } = error?.fieldErrors?.[0] ?? {};
	if (code === "host_not_allowed") return { host_not_allowed: describeRefusedHost(params.host) };
	// A stored key is refused as "required" when it would go to another host.
	const isStoredByField = { publicFeedKey: feed.hasPublicFeedKey, pushApiKey: feed.hasPushApiKey };
	if (isStoredByField[field]) return { required: "Enter the key for the new system or address" };
	return FEED_FIELD_ERROR_MESSAGES;
}

/** Returns the `{tone, title, message}` of a connection test's result. */
export function describeConnectionTest({ outcome, error }) {
	if (outcome === "connected") return { tone: "success", title: "The connection works" };
	if (outcome === "failed") {
		return { tone: "error", title: "The test failed", message: describeFeedFailure(error) };
	}
	return {
		tone: "warning",
		title: "FixMyStreet hasn't made contact yet",
		message: "Enter the endpoint and the key in FixMyStreet, then test again.",
	};
}
