import { useNavigation } from "@react-navigation/native";

import { Button } from "../Button";
import { EmptyState } from "../feedback/EmptyState";
import { Screen } from "./Screen";

/** Replaces a screen whose record no longer exists. Other props go to its EmptyState. */
export function MissingRecordScreen({ screenTitle, ...emptyStateProps }) {
	const navigation = useNavigation();
	return (
		<Screen title={screenTitle}>
			<EmptyState tone="neutral" {...emptyStateProps}>
				<Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
			</EmptyState>
		</Screen>
	);
}
