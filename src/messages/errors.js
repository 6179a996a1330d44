const ERROR_MESSAGES = {
	network_error: "The server can't be reached. Check your connection and try again.",
	local_storage_failed: "Not saved: this phone's storage is full. Free some space and try again.",
	service_unavailable: "The server is not responding. Try again in a moment.",
	storage_full: "The server has no room for more files. Tell your administrator.",
	unauthenticated: "Your session has ended. Sign in again.",
	account_deactivated: "Your account has been deactivated. Ask your administrator.",
	deletion_requested: "Your account is due to be deleted, so it can't create an area.",
	forbidden: "Your role doesn't allow this.",
	not_found: "This is no longer available to you.",
	version_conflict: "Updated by someone else. Check the latest details and try again.",
	invalid_status: "The report has moved on, so this is no longer possible.",
	incomplete_report: "The report is missing details that submission needs.",
	outside_area: "Outside your intervention area",
	report_held: "This vehicle is on hold. An approver must release it first.",
	plate_held: "Another report with the same plate is on hold. An approver must release it first.",
	notice_running: "The notice period is still running.",
	payload_too_large: "The file is too large.",
	rate_limit_exceeded: "Too many attempts. Wait a few minutes and try again.",
	validation_failed: "Some details were not accepted. Check them and try again.",
};

const FIELD_ERROR_MESSAGES = {
	required: "This is required",
	missing: "This is required",
	string_too_short: "This is too short",
	string_too_long: "This is too long",
	invalid_plate: "Use 4 to 12 letters, digits or dashes",
	invalid_vin: "Use 5 to 17 letters or digits",
	invalid_image: "This picture can't be read. Take it again",
	invalid_video: "This video can't be read. Record it again",
	too_many_pixels: "This picture is too large",
};

/** `overrides` maps error codes to wording that fits one screen better. */
export function getErrorMessage(error, overrides) {
	return (
		overrides?.[error.code] ?? ERROR_MESSAGES[error.code] ?? "Something went wrong. Try again."
	);
}

export function getFieldErrorMessage(code, overrides) {
	return overrides?.[code] ?? FIELD_ERROR_MESSAGES[code] ?? "Check this value";
}
