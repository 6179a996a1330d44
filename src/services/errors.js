const RETRYABLE_STATUSES = [401, 408, 429];

/** A response with an error status. `code` is the server's stable error code. */
export class ApiError extends Error {
	constructor(status, body) {
		super(typeof body?.detail === "string" ? body.detail : `Response status is ${status}`);
		this.name = "ApiError";
		this.status = status;
		this.code = body?.code ?? (status >= 500 ? "service_unavailable" : "unexpected_response");
		this.fieldErrors = body?.fieldErrors ?? [];
		this.currentRecord = body?.currentRecord ?? null;
	}
}

/** A request without a usable response. The server may or may not have applied it. */
export class NetworkError extends Error {
	constructor(cause) {
		super(`Request failed without a response: ${cause.message}`, { cause });
		this.name = "NetworkError";
		this.code = "network_error";
	}
}

/** A write to the phone's storage that failed. */
export class StorageError extends Error {
	constructor(cause) {
		super(`Local write failed: ${cause.message}`, { cause });
		this.name = "StorageError";
		this.code = "local_storage_failed";
	}
}

export function throwStorageError(cause) {
	throw new StorageError(cause);
}

/** Whether the server refused the request, so that sending it again unchanged cannot succeed. */
export function isRefusal(error) {
	return (
		error instanceof ApiError && error.status < 500 && !RETRYABLE_STATUSES.includes(error.status)
	);
}
