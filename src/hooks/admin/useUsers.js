import { useServices } from "../../context/ServicesContext";
import { useWorkspace } from "../../context/SessionContext";
import { upsertById } from "../../utils/objects";
import { useAction } from "../useAction";
import { useQueryUpdater, useScreenQuery } from "../useScreenQuery";

const QUERY_KEY = ["users"];

export function useUsers() {
	const { api } = useWorkspace();
	return useScreenQuery({ queryKey: QUERY_KEY, queryFn: api.users.listUsers });
}

/** Returns an action whose `run({role?, active?})` changes `user`. */
export function useUpdateUser(user, { successMessage }) {
	const { session } = useServices();
	const { api } = useWorkspace();
	const updateQuery = useQueryUpdater(QUERY_KEY);
	const putUser = (record) => updateQuery((users) => upsertById(users, record));

	return useAction(
		async (changes) => {
			try {
				const savedUser = await api.users.updateUser(user.id, {
					...changes,
					version: user.version,
				});
				putUser(savedUser);
				// This has an effect only when admins change their own account.
				await session.setUser(savedUser);
			} catch (error) {
				if (error.currentRecord) putUser(error.currentRecord);
				throw error;
			}
		},
		{ successMessage, showsErrorToast: false },
	);
}
