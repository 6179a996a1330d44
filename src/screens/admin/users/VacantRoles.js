import { useNavigation } from "@react-navigation/native";

import { ListCard } from "../../../components/layout/ListCard";
import { ListRow } from "../../../components/layout/ListRow";
import { Section } from "../../../components/layout/Section";
import { listVacantRoles } from "../../../domain/users";
import { ROLE_OPTIONS } from "../../../messages/options";
import { UserAvatar } from "./UserAvatar";

const TITLES_BY_ROLE = {
	agent: "Invite a field agent",
	approver: "Invite an approver",
	operator: "Invite a removal operator",
};

/** Offers an invite for each role without which a case cannot reach collection. */
export function VacantRoles({ users, invites }) {
	const navigation = useNavigation();
	const roles = listVacantRoles(users, invites);
	if (roles.length === 0) return null;
	return (
		<Section title="Complete your team">
			<ListCard>
				{roles.map((role) => (
					<ListRow
						key={role}
						leading={<UserAvatar role={role} />}
						title={TITLES_BY_ROLE[role]}
						subtitle={ROLE_OPTIONS[role].description}
						onPress={() => navigation.navigate("NewInvite", { role })}
					/>
				))}
			</ListCard>
		</Section>
	);
}
