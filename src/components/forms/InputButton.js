import { StyleSheet } from "react-native";

import { spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { InputFrame } from "./InputFrame";

/** Looks like an input and opens a picker. */
export function InputButton({ label, text, icon, hasError, hasChevron, onPress }) {
	return (
		<Touchable aria-label={`${label}: ${text}`} disabled={!onPress} onPress={onPress}>
			<InputFrame icon={icon} hasError={hasError}>
				<AppText style={styles.text}>{text}</AppText>
				{hasChevron && <Icon name="chevron-down" color="textSecondary" style={styles.chevron} />}
			</InputFrame>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	text: { flex: 1, padding: spacing.md, fontSize: 16 },
	chevron: { marginRight: spacing.md },
});
