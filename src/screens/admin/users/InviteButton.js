import { useNavigation } from "@react-navigation/native";

import { Button } from "../../../components/Button";

export function InviteButton() {
	const navigation = useNavigation();
	return (
		<Button
			label="Invite someone"
			icon="person-add-outline"
			onPress={() => navigation.navigate("NewInvite")}
		/>
	);
}
