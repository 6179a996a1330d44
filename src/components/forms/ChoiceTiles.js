import { StyleSheet } from "react-native";

import { spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Row } from "../layout/Row";
import { Field } from "./Field";
import { SelectionCard } from "./SelectionCard";

/** A single choice among a few short options, side by side. */
export function ChoiceTiles({ options, value, onChange, ...fieldProps }) {
	return (
		<Field {...fieldProps}>
			<Row role="radiogroup" aria-label={fieldProps.label} wraps>
				{Object.entries(options).map(([optionValue, { label, icon }]) => {
					const isSelected = optionValue === value;
					const tone = isSelected ? "accent" : "neutral";
					return (
						<SelectionCard
							key={optionValue}
							label={label}
							isSelected={isSelected}
							hasError={Boolean(fieldProps.error)}
							onPress={() => onChange(optionValue)}
							style={styles.tile}
						>
							{icon && <Icon name={icon} size={22} tone={tone} />}
							<AppText variant="secondaryStrong" tone={tone}>
								{label}
							</AppText>
						</SelectionCard>
					);
				})}
			</Row>
		</Field>
	);
}

const styles = StyleSheet.create({
	tile: {
		flexGrow: 1,
		minWidth: "20%",
		alignItems: "center",
		gap: spacing.xs,
		paddingHorizontal: spacing.xs,
	},
});
