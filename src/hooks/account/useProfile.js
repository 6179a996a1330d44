import { useQueryClient } from "@tanstack/react-query";

import { useServices } from "../../context/ServicesContext";
import { useWorkspace } from "../../context/SessionContext";
import { useAction } from "../useAction";

export function useUpdateProfile() {
	const { session } = useServices();
	const { api } = useWorkspace();
	const queryClient = useQueryClient();

	async function updateProfile(changes) {
		await session.setUser(await api.auth.updateCurrentUser(changes));
		// An admin's lists show the name too.
		queryClient.invalidateQueries();
	}

	return useAction(updateProfile, { successMessage: "Name saved", showsErrorToast: false });
}

export function useChangePassword() {
	const { session } = useServices();
	const { api } = useWorkspace();
	return useAction(
		async (passwords) => session.replaceTokens(await api.auth.changePassword(passwords)),
		{ successMessage: "Password changed", showsErrorToast: false },
	);
}
