import { StyleSheet, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { radii } from "../../theme/metrics";
import { SelectionCard } from "./SelectionCard";

/** A SelectionCard for use outside a Card, where its tint would mix with the screen background. */
export function OpaqueSelectionCard({ isSelected, containerStyle, style, ...props }) {
	const { colors } = useAppearance();
	const surface = { backgroundColor: colors.card };
	return (
		<View style={[styles.container, surface, containerStyle]}>
			<SelectionCard
				isSelected={isSelected}
				style={[styles.card, !isSelected && surface, style]}
				{...props}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { borderRadius: radii.input },
	card: { flexGrow: 1 },
});
