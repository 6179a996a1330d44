import { useNavigation } from "@react-navigation/native";

import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/layout/ButtonRow";

/** Each button opens the confirmation for this one vehicle. */
export function OutcomeButtons({ operationId, reportId }) {
	const navigation = useNavigation();
	const openOutcome = (outcome) =>
		navigation.navigate("Outcome", { operationId, reportId, outcome });
	return (
		<ButtonRow>
			<Button label="Not found" variant="secondary" onPress={() => openOutcome("not_found")} />
			<Button label="Collected" icon="checkmark" onPress={() => openOutcome("collected")} />
		</ButtonRow>
	);
}
