import { useServices } from "../context/ServicesContext";
import { useAction } from "./useAction";

export function useSignIn() {
	const { session } = useServices();
	return useAction(
		async (credentials) => session.begin(await session.publicApi.auth.logIn(credentials)),
		{ showsErrorToast: false },
	);
}
