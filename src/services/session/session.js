import { createMutex } from "../../utils/concurrency";
import { createObservable } from "../../utils/observable";
import { createApi } from "../api/createApi";
import { throwStorageError } from "../errors";
import { CACHED_USER_KEY } from "../store/keys";
import { createCredentials, deleteTokens, loadTokens, saveTokens } from "./credentials";
import { openWorkspace } from "./workspace";

const SIGNED_OUT_STATE = { status: "signedOut", user: null, workspace: null };

/**
 * Who is signed in. `state.status` is "loading", "loadFailed", "signedOut" or "signedIn", and
 * `state.endReason` is the error code with which the server ended the last session, if it did.
 */
export function createSession({ adapters, location }) {
	const { storage, secureStore } = adapters;
	const publicApi = createApi({ adapters });
	const state = createObservable({ ...SIGNED_OUT_STATE, status: "loading", endReason: null });
	const runExclusive = createMutex();
	let connection = null;

	/** Each session has its own client, so one user's request can never carry another's token. */
	function createConnection(initialTokens) {
		const controller = new AbortController();
		const { signal } = controller;
		// A sign-in may replace this session before the task runs. The next launch ends a failed erase.
		const onRejected = (endReason) =>
			runExclusive(() => signal.aborted || closeSession({ keepsEdits: true, endReason })).catch(
				() => {},
			);
		const credentials = createCredentials({
			secureStore,
			publicApi,
			initialTokens,
			signal,
			onRejected,
		});
		return { controller, credentials, api: createApi({ adapters, credentials, signal }) };
	}

	function publishUser(user, workspace) {
		state.update({ status: "signedIn", user, workspace, endReason: null });
		if (user.areaId) workspace.start();
	}

	function connectWorkspace(tokens, user) {
		connection = createConnection(tokens);
		const { api, controller } = connection;
		const { signal } = controller;
		return openWorkspace({ adapters, api, location, userId: user.id, signal, refreshUser });
	}

	/** Never refreshes, because a refresh would store `tokens` beside the previous cached user. */
	function fetchTokenOwner({ accessToken }) {
		const getAccessToken = () => accessToken;
		const credentials = { getAccessToken, refreshAccessToken: getAccessToken };
		return createApi({ adapters, credentials }).auth.getCurrentUser();
	}

	function setUser(user) {
		return runExclusive(async () => {
			const { user: currentUser, workspace } = state.get();
			if (currentUser?.id !== user.id) return;
			publishUser(user, workspace);
			await storage.setItem(CACHED_USER_KEY, JSON.stringify(user)).catch(throwStorageError);
		});
	}

	async function refreshUser() {
		await setUser(await connection.api.auth.getCurrentUser());
	}

	/** Signing out works offline: the token is deleted on the phone and then expires on the server. */
	function revokeRefreshToken() {
		publicApi.auth.logOut(connection.credentials.getRefreshToken()).catch(() => {});
	}

	/** A cached user without tokens marks a sign-out that was interrupted; `restore` completes it. */
	async function closeSession({ workspace = state.get().workspace, keepsEdits, endReason = null }) {
		connection?.controller.abort();
		state.update({ ...SIGNED_OUT_STATE, endReason });
		await deleteTokens(secureStore);
		await workspace?.eraseData({ keepsEdits });
		await storage.removeItem(CACHED_USER_KEY);
	}

	return {
		state,
		publicApi,
		setUser,
		refreshUser,
		replaceTokens: (tokens) => connection.credentials.replaceTokens(tokens),

		/** Opens the cached session without waiting for the network. */
		restore: () =>
			runExclusive(async () => {
				try {
					const user = JSON.parse(await storage.getItem(CACHED_USER_KEY));
					if (!user) return state.update(SIGNED_OUT_STATE);
					const tokens = await loadTokens(secureStore);
					const workspace = await connectWorkspace(tokens, user);
					if (!tokens) return await closeSession({ workspace, keepsEdits: true });
					publishUser(user, workspace);
					// Offline, the cached user stays in use.
					refreshUser().catch(() => {});
				} catch {
					state.update({ status: "loadFailed" });
				}
			}),

		/** Starts a session with the tokens from a login, an accepted invite or a password reset. */
		begin: (tokens) =>
			runExclusive(async () => {
				const user = await fetchTokenOwner(tokens);
				if (state.get().user) revokeRefreshToken();
				// The cached user is removed first and written last, so it always matches the tokens.
				await closeSession({ keepsEdits: true });
				await saveTokens(secureStore, tokens).catch(throwStorageError);
				await storage.setItem(CACHED_USER_KEY, JSON.stringify(user)).catch(throwStorageError);
				publishUser(user, await connectWorkspace(tokens, user));
			}),

		signOut({ keepsEdits }) {
			revokeRefreshToken();
			return runExclusive(() => closeSession({ keepsEdits }));
		},

		/** Stops all background work and keeps the stored session. */
		stop: () => runExclusive(() => connection?.controller.abort()),
	};
}
