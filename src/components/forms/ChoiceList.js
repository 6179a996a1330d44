import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Row } from "../layout/Row";
import { Field } from "./Field";
import { SelectionCard } from "./SelectionCard";

/** A single choice, one option a line. Each option is `{label, icon?, description?}`. */
export function ChoiceList({ options, value, onChange, ...fieldProps }) {
	return (
		<Field {...fieldProps}>
			<View role="radiogroup" aria-label={fieldProps.label} style={styles.list}>
				{Object.entries(options).map(([optionValue, { label, icon, description }]) => {
					const isSelected = optionValue === value;
					const tone = isSelected ? "accent" : "neutral";
					return (
						<SelectionCard
							key={optionValue}
							label={label}
							accessibilityHint={description}
							isSelected={isSelected}
							hasError={Boolean(fieldProps.error)}
							onPress={() => onChange(optionValue)}
						>
							<Row gap="md">
								{icon && <Icon name={icon} size={22} tone={tone} />}
								<View style={styles.text}>
									<AppText variant="rowTitle">{label}</AppText>
									{description && (
										<AppText variant="secondary" color="textSecondary">
											{description}
										</AppText>
									)}
								</View>
								<Icon
									name={isSelected ? "checkmark-circle" : "ellipse-outline"}
									size={22}
									tone={tone}
								/>
							</Row>
						</SelectionCard>
					);
				})}
			</View>
		</Field>
	);
}

const styles = StyleSheet.create({
	list: { gap: spacing.sm },
	text: { flex: 1 },
});
