import { useWorkspace } from "../../context/SessionContext";
import { INVITE_ERROR_MESSAGES } from "../../messages/users";
import { upsertById } from "../../utils/objects";
import { useAction } from "../useAction";
import { useQueryUpdater, useScreenQuery } from "../useScreenQuery";

const QUERY_KEY = ["invites"];
const DELIVERY_POLL_INTERVAL_MS = 3000;

function getRefetchInterval({ state }) {
	const isSending = state.data?.some(({ deliveryState }) => deliveryState === "queued");
	return isSending ? DELIVERY_POLL_INTERVAL_MS : false;
}

export function useInvites() {
	const { api } = useWorkspace();
	return useScreenQuery({
		queryKey: QUERY_KEY,
		queryFn: api.users.listInvites,
		refetchInterval: getRefetchInterval,
	});
}

/** Returns an action whose `run({email, role})` replaces any pending invite of that address. */
export function useCreateInvite() {
	const { api } = useWorkspace();
	const updateQuery = useQueryUpdater(QUERY_KEY);
	return useAction(
		async (request) => {
			const invite = await api.users.createInvite(request);
			updateQuery((invites) => [invite, ...invites.filter(({ email }) => email !== invite.email)]);
		},
		{ successMessage: "Invite on its way", showsErrorToast: false },
	);
}

export function useResendInvite(inviteId) {
	const { api } = useWorkspace();
	const updateQuery = useQueryUpdater(QUERY_KEY);
	return useAction(
		async () => {
			const invite = await api.users.resendInvite(inviteId);
			updateQuery((invites) => upsertById(invites, invite));
		},
		{ successMessage: "New invite on its way", errorMessages: INVITE_ERROR_MESSAGES },
	);
}

export function useRevokeInvite(inviteId) {
	const { api } = useWorkspace();
	const updateQuery = useQueryUpdater(QUERY_KEY);
	return useAction(
		async () => {
			await api.users.revokeInvite(inviteId);
			updateQuery((invites) => invites.filter(({ id }) => id !== inviteId));
		},
		{ successMessage: "Invite revoked", showsErrorToast: false },
	);
}
