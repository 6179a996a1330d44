import { create as createAxios } from "axios";

import { ApiError, NetworkError } from "../errors";
import { runTransfer } from "./transfer";

const REQUEST_TIMEOUT_MS = 30000;

function throwNetworkError(cause) {
	throw new NetworkError(cause);
}

function parseJson(text) {
	try {
		return JSON.parse(text);
	} catch {
		return null;
	}
}

/**
 * Sends requests for one session, or for nobody when `credentials` is omitted.
 * Every method rejects with an ApiError or a NetworkError, and aborting `signal` ends them all.
 */
export function createHttpClient({ adapters, credentials, signal }) {
	const { apiUrl, files } = adapters;
	const axiosInstance = createAxios({
		baseURL: apiUrl,
		timeout: REQUEST_TIMEOUT_MS,
		adapter: "fetch",
		env: { fetch: adapters.fetch, Request: null, Response: null },
		paramsSerializer: { indexes: null },
		responseType: "text",
		validateStatus: null,
		signal,
	});

	/** Calls `send(headers)`. After a 401 it refreshes the token and calls it once more. */
	async function sendAuthorized(send) {
		const sendWithToken = (token) => {
			if (signal?.aborted) throwNetworkError(new Error("the session has ended"));
			return send(token ? { Authorization: `Bearer ${token}` } : {}).catch(throwNetworkError);
		};
		const accessToken = credentials?.getAccessToken();
		const response = await sendWithToken(accessToken);
		if (response.status !== 401 || !credentials) return response;
		return sendWithToken(await credentials.refreshAccessToken(accessToken));
	}

	function readBody(status, text, declaresJson = false) {
		const body = parseJson(text);
		const isSuccess = status >= 200 && status < 300;
		const expectsJson = declaresJson || (isSuccess && text);
		if (expectsJson && body === null && text !== "null") {
			throwNetworkError(new Error("the response body is not JSON"));
		}
		if (!isSuccess) throw new ApiError(status, body);
		return body;
	}

	async function request(method, url, { data, params, idempotencyKey } = {}) {
		const response = await sendAuthorized((headers) =>
			axiosInstance.request({
				method,
				url,
				data,
				params,
				headers: { ...headers, "Idempotency-Key": idempotencyKey },
			}),
		);
		// On Android, expo/fetch resolves with the bytes received so far when a connection drops.
		const declaresJson =
			response.headers["content-type"]?.includes("json") && response.status !== 204;
		return readBody(response.status, response.data, declaresJson);
	}

	return {
		get: (url, params) => request("get", url, { params }),
		post: (url, data = {}, idempotencyKey) => request("post", url, { data, idempotencyKey }),
		put: (url, data, idempotencyKey) => request("put", url, { data, idempotencyKey }),
		patch: (url, data, idempotencyKey) => request("patch", url, { data, idempotencyKey }),
		delete: (url, idempotencyKey) => request("delete", url, { idempotencyKey }),

		async upload(url, { idempotencyKey, onProgress, signal: uploadSignal, ...fileOptions }) {
			const options = { url: apiUrl + url, method: "POST", fields: {}, ...fileOptions };
			const keyHeader = idempotencyKey ? { "Idempotency-Key": idempotencyKey } : {};
			const response = await sendAuthorized((headers) =>
				runTransfer(
					(transfer) =>
						files.uploadFile({ ...options, ...transfer, headers: { ...headers, ...keyHeader } }),
					{ signals: [signal, uploadSignal], onProgress },
				),
			);
			return readBody(response.status, response.body);
		},

		async download(url, path) {
			const response = await sendAuthorized((headers) =>
				runTransfer(
					(transfer) => files.downloadFile({ ...transfer, url: apiUrl + url, headers, path }),
					{ signals: [signal] },
				),
			);
			readBody(response.status, "");
		},

		/** Resolves with the body of a streaming response, which ends when `streamSignal` aborts. */
		async openStream(url, streamSignal) {
			const response = await sendAuthorized((headers) =>
				adapters.fetch(apiUrl + url, {
					headers: { ...headers, Accept: "text/event-stream" },
					signal: streamSignal,
				}),
			);
			readBody(response.status, "");
			return response.body;
		},
	};
}
