import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { OpaqueSelectionCard } from "../forms/OpaqueSelectionCard";
import { Icon } from "../Icon";
import { Row } from "../layout/Row";

const SIDE_LABELS = { mine: "Yours", theirs: "Theirs" };

/** One side of a conflict. `side` is "mine" or "theirs"; `children` go below `text`. */
export function VersionCard({ subject, side, text, isSelected, onPress, style, children }) {
	const shownText = text || "Left empty";
	return (
		<OpaqueSelectionCard
			label={`${subject}, ${SIDE_LABELS[side].toLowerCase()}: ${shownText}`}
			isSelected={isSelected}
			onPress={onPress}
			containerStyle={style}
			style={styles.card}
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
		</OpaqueSelectionCard>
	);
}

const styles = StyleSheet.create({
	card: { justifyContent: "space-between", gap: spacing.sm },
});
