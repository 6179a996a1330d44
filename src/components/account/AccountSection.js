import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useOwnDeletionRequest } from "../../hooks/account/useOwnDeletionRequest";
import { describeDeletionDeadline } from "../../messages/account";
import { ListCard } from "../layout/ListCard";
import { ListRow } from "../layout/ListRow";
import { Section } from "../layout/Section";
import { SignOutSheet } from "./SignOutSheet";

export function AccountSection() {
	const { navigate } = useNavigation();
	const { data: deletionRequest } = useOwnDeletionRequest();
	const [isSigningOut, setIsSigningOut] = useState(false);
	return (
		<Section title="Account">
			<ListCard>
				<ListRow icon="person-outline" title="Edit name" onPress={() => navigate("EditName")} />
				<ListRow
					icon="key-outline"
					title="Change password"
					onPress={() => navigate("ChangePassword")}
				/>
				<ListRow
					icon="log-out-outline"
					tone="neutral"
					title="Sign out"
					hasChevron={false}
					onPress={() => setIsSigningOut(true)}
				/>
				<ListRow
					icon="trash-outline"
					tone="error"
					title="Delete my data"
					subtitle={deletionRequest && describeDeletionDeadline(deletionRequest)}
					onPress={() => navigate("DeleteAccount")}
				/>
			</ListCard>
			{isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
		</Section>
	);
}
