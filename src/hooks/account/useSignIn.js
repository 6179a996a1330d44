import { useServices } from "../../context/ServicesContext";
import { useAction } from "../useAction";

/** Returns an action that begins a session with the tokens from `requestTokens(authApi, values)`. */
function useSessionStart(requestTokens, successMessage) {
	const { session } = useServices();
	return useAction(
		async (values) => session.begin(await requestTokens(session.publicApi.auth, values)),
		{ successMessage, showsErrorToast: false },
	);
}

export function useSignIn() {
	return useSessionStart((auth, credentials) => auth.logIn(credentials));
}

export function useAcceptInvite() {
	return useSessionStart((auth, request) => auth.acceptInvite(request), "Invite accepted");
}

export function useResetPassword() {
	return useSessionStart((auth, request) => auth.resetPassword(request), "Password changed");
}

/** Returns a function that opens the stored session again, after it failed to load. */
export function useRestoreSession() {
	return useServices().session.restore;
}

export function useRequestPasswordReset() {
	const { auth } = useServices().session.publicApi;
	return useAction(({ email }) => auth.requestPasswordReset(email), { showsErrorToast: false });
}
