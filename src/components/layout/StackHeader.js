import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { HeaderBar } from "./HeaderBar";
import { Row } from "./Row";

/** The header of a pushed screen. `actions` are shown at its end. */
export function StackHeader({ title, actions, onBack }) {
	const navigation = useNavigation();
	return (
		<HeaderBar>
			<Row gap="xs" style={styles.row}>
				<IconButton icon="chevron-back" label="Back" onPress={onBack ?? navigation.goBack} />
				<AppText
					role="heading"
					variant="subheading"
					numberOfLines={2}
					maxFontSizeMultiplier={1.5}
					style={styles.title}
				>
					{title}
				</AppText>
				{actions}
			</Row>
		</HeaderBar>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: 52, paddingLeft: spacing.xs, paddingRight: spacing.sm },
	title: { flex: 1 },
});
