import { isRefusal, NetworkError } from "../errors";

const ACCESS_TOKEN_KEY = "kerbline.accessToken";
const REFRESH_TOKEN_KEY = "kerbline.refreshToken";

export async function loadTokens(secureStore) {
	const accessToken = await secureStore.getItem(ACCESS_TOKEN_KEY);
	const refreshToken = await secureStore.getItem(REFRESH_TOKEN_KEY);
	return refreshToken ? { accessToken, refreshToken } : null;
}

export async function saveTokens(secureStore, { accessToken, refreshToken }) {
	await secureStore.setItem(REFRESH_TOKEN_KEY, refreshToken);
	await secureStore.setItem(ACCESS_TOKEN_KEY, accessToken);
}

export async function deleteTokens(secureStore) {
	await secureStore.removeItem(REFRESH_TOKEN_KEY);
	await secureStore.removeItem(ACCESS_TOKEN_KEY);
}

/** One session's tokens. `onRejected(code)` is called when the server refuses the refresh token. */
export function createCredentials({ secureStore, publicApi, initialTokens, signal, onRejected }) {
	let tokens = initialTokens;
	let activeRefresh = null;

	async function replaceTokens(newTokens) {
		if (signal.aborted) return;
		// Stored before use: using a refresh token invalidates its predecessor.
		await saveTokens(secureStore, newTokens);
		tokens = newTokens;
	}

	async function refreshTokens() {
		try {
			await replaceTokens(await publicApi.auth.refreshTokens(tokens.refreshToken));
		} catch (error) {
			if (error.status === 401 && !signal.aborted) onRejected(error.code);
			// The caller's own request was not refused, so its outbox item must be retried.
			throw isRefusal(error) ? new NetworkError(error) : error;
		} finally {
			activeRefresh = null;
		}
	}

	return {
		replaceTokens,
		getAccessToken: () => tokens.accessToken,
		getRefreshToken: () => tokens.refreshToken,

		/** Requests that were refused with the same `rejectedToken` share one refresh. */
		async refreshAccessToken(rejectedToken) {
			if (tokens.accessToken === rejectedToken) await (activeRefresh ??= refreshTokens());
			return tokens.accessToken;
		},
	};
}
