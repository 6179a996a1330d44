import { EDITABLE_FIELDS } from "../domain/records";
import { getErrorMessage, getFieldErrorMessage } from "./errors";
import { getFieldLabel } from "./fields";
import { STOP_STATE_OPTIONS } from "./operations";
import { STATUS_OPTIONS } from "./options";
import { identifyVehicle } from "./vehicle";

const ITEM_TYPE_OPTIONS = {
	sheet: { label: "Vehicle sheet", icon: "clipboard-outline" },
	offence: { label: "Offence", icon: "document-text-outline" },
	drawing: { label: "Damage drawing", icon: "brush-outline" },
	media: { label: "Photo", icon: "camera-outline" },
	mediaRemoval: { label: "Photo or video removal", icon: "trash-outline" },
	notice: { label: "Notice", icon: "receipt-outline" },
	reinspection: { label: "Recheck", icon: "eye-outline" },
	submit: { label: "Submission for approval", icon: "paper-plane-outline" },
	close: { label: "Closure", icon: "ban-outline" },
	duplicate: { label: "Closure as a duplicate", icon: "copy-outline" },
	start: { label: "Start of the operation", icon: "play-outline" },
};

const VIDEO_OPTION = { label: "Video", icon: "videocam-outline" };

const RETRY_MESSAGES = {
	network_error: "The server couldn't be reached.",
	local_storage_failed: "This phone's storage is full. Free some space.",
	storage_full: "The server has no room for more files. Tell your administrator.",
	rate_limit_exceeded: "The server is busy.",
	unauthenticated: "Your session needs renewing.",
};

/** Returns the `{label, icon}` of an outbox item or a draft. */
export function describeItem({ type, payload, files }) {
	if (type === "outcome") {
		const { label, icon } = STOP_STATE_OPTIONS[payload.outcome];
		return { label: `Outcome: ${label}`, icon };
	}
	return type === "media" && files[0].kind === "video" ? VIDEO_OPTION : ITEM_TYPE_OPTIONS[type];
}

/** Names the item's vehicle. `report` is null once it has left the phone. */
export function identifyItemVehicle({ subject }, report) {
	if (report) return identifyVehicle(report);
	return subject ? identifyVehicle({ address: subject.address, sheet: subject }) : null;
}

export function describeRetry({ lastError }) {
	const reason = RETRY_MESSAGES[lastError.code] ?? "The server is not responding.";
	return `${reason} It will be sent again automatically.`;
}

function describeFieldError(type, { field, code }) {
	const message = getFieldErrorMessage(code);
	const hasLabel = type !== "drawing" && EDITABLE_FIELDS[type]?.includes(field);
	return hasLabel ? `${getFieldLabel(type, field)}: ${message}.` : `${message}.`;
}

function describeStatusRefusal(item, report) {
	if (item.type === "start") return "The operation has ended, so it can't be started.";
	if (!report) return undefined;
	const status = STATUS_OPTIONS[report.status].label.toLowerCase();
	return `The report changed before this arrived. Its status is now “${status}”.`;
}

/** Says why the server refused `item`. */
export function describeRefusal(item, report) {
	const { code, fieldErrors = [] } = item.lastError;
	if (code === "validation_failed" && fieldErrors.length > 0) {
		return [...new Set(fieldErrors.map((error) => describeFieldError(item.type, error)))].join(" ");
	}
	return getErrorMessage(item.lastError, {
		invalid_status: describeStatusRefusal(item, report),
		not_found: `The ${item.type === "start" ? "operation" : "report"} is no longer available to you.`,
	});
}

export function describeDiscard(item, report) {
	const vehicle = identifyItemVehicle(item, report);
	const subject = [describeItem(item).label, vehicle].filter(Boolean).join(" for ");
	const mayHaveArrived = item.state === "pending" && item.attempts > 0;
	const warning = mayHaveArrived ? " If it has already reached the server, it stays there." : "";
	return `${subject} will be removed from this phone. This can't be undone.${warning}`;
}
