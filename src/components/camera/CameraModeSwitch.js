import { StyleSheet } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Row } from "../layout/Row";
import { Touchable } from "../Touchable";

const MODE_LABELS = { photo: "Photo", video: "Video" };

export function CameraModeSwitch({ mode, isDisabled, onChange }) {
	const { colors } = useAppearance();
	return (
		<Row role="radiogroup" aria-label="Camera mode" style={[styles.row, isDisabled && styles.dim]}>
			{Object.entries(MODE_LABELS).map(([optionMode, label]) => {
				const isSelected = optionMode === mode;
				return (
					<Touchable
						key={optionMode}
						role="radio"
						aria-label={label}
						aria-checked={isSelected}
						disabled={isDisabled}
						onPress={() => onChange(optionMode)}
						style={[styles.option, isSelected && { backgroundColor: colors.primary }]}
					>
						<AppText variant="rowTitle" color="onMedia">
							{label}
						</AppText>
					</Touchable>
				);
			})}
		</Row>
	);
}

const styles = StyleSheet.create({
	row: { justifyContent: "center" },
	dim: { opacity: 0.5 },
	option: {
		minHeight: MIN_TOUCH_SIZE,
		justifyContent: "center",
		paddingHorizontal: spacing.xl,
		borderRadius: radii.pill,
	},
});
