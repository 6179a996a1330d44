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
		const onRejected = (endReason) => endSession({ keepsEdits: true, endReason });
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

	async function activateConnection(newConnection, user) {
		const { api, controller } = newConnection;
		connection = newConnection;
		const options = { adapters, api, location, userId: user.id, signal: controller.signal };
		publishUser(user, await openWorkspace({ ...options, refreshUser }));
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

	async function closeSession({ keepsEdits, endReason = null }) {
		const { workspace } = state.get();
		connection?.controller.abort();
		state.update({ ...SIGNED_OUT_STATE, endReason });
		await workspace?.eraseData({ keepsEdits });
		await storage.removeItem(CACHED_USER_KEY);
		await deleteTokens(secureStore);
	}

	const endSession = (options) => runExclusive(() => closeSession(options));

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
					const tokens = user && (await loadTokens(secureStore));
					if (!tokens) return state.update(SIGNED_OUT_STATE);
					await activateConnection(createConnection(tokens), user);
					// Offline, the cached user stays in use.
					refreshUser().catch(() => {});
				} catch {
					state.update({ status: "loadFailed" });
				}
			}),

		/** Starts a session with the tokens from a login, an accepted invite or a password reset. */
		begin: (tokens) =>
			runExclusive(async () => {
				const newConnection = createConnection(tokens);
				const user = await newConnection.api.auth.getCurrentUser();
				// The cached user is removed first and written last, so it always matches the tokens.
				await closeSession({ keepsEdits: true });
				await saveTokens(secureStore, tokens).catch(throwStorageError);
				await storage.setItem(CACHED_USER_KEY, JSON.stringify(user)).catch(throwStorageError);
				await activateConnection(newConnection, user);
			}),

		signOut({ keepsEdits }) {
			// Signing out works offline. The token is deleted here and then expires on the server.
			publicApi.auth.logOut(connection.credentials.getRefreshToken()).catch(() => {});
			return endSession({ keepsEdits });
		},

		/** Stops all background work and keeps the stored session. */
		stop: () => runExclusive(() => connection?.controller.abort()),
	};
}
