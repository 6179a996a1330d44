import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { SelectionCard } from "../forms/SelectionCard";
import { Icon } from "../Icon";
import { Row } from "../layout/Row";

const SIDE_LABELS = { mine: "Yours", theirs: "Theirs" };

/** One side of a conflict. `side` is "mine" or "theirs"; `children` go below `text`. */
export function VersionCard({ subject, side, text, isSelected, onPress, style, children }) {
	const shownText = text || "Left empty";
	return (
		<SelectionCard
			label={`${subject}, ${SIDE_LABELS[side].toLowerCase()}: ${shownText}`}
			isSelected={isSelected}
			onPress={onPress}
			fill="card"
			style={[styles.card, style]}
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
	card: { justifyContent: "space-between", gap: spacing.sm },
});
