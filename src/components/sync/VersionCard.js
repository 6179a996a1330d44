import { StyleSheet, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { SelectionCard } from "../forms/SelectionCard";
import { Icon } from "../Icon";
import { Row } from "../layout/Row";

const SIDE_LABELS = { mine: "Yours", theirs: "Theirs" };

/** One side of a conflict. `side` is "mine" or "theirs"; `children` go below `text`. */
export function VersionCard({ subject, side, text, isSelected, onPress, style, children }) {
	const { colors } = useAppearance();
	const shownText = text || "Left empty";
	return (
		<SelectionCard
			label={`${subject}, ${SIDE_LABELS[side].toLowerCase()}: ${shownText}`}
			isSelected={isSelected}
			onPress={onPress}
			style={[styles.card, !isSelected && { backgroundColor: colors.card }, style]}
		>
			<View>
				<Row isSpread>
					<AppText variant="secondary" color={isSelected ? "text" : "textSecondary"}>
						{SIDE_LABELS[side]}
					</AppText>
					<Icon
						name={isSelected ? "checkmark-circle" : "ellipse-outline"}
						size={22}
						color={isSelected ? "accent" : "inputOutline"}
					/>
				</Row>
				<AppText variant={text ? "rowTitle" : "body"}>{shownText}</AppText>
			</View>
			{children}
		</SelectionCard>
	);
}

const styles = StyleSheet.create({
	card: { justifyContent: "flex-start", gap: spacing.sm },
});
