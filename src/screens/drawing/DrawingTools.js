import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { ModalSheet } from "../../components/feedback/ModalSheet";
import { ChoiceList } from "../../components/forms/ChoiceList";
import { SelectionCard } from "../../components/forms/SelectionCard";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/layout/Row";
import { DAMAGE_OPTIONS, STROKE_WIDTH_OPTIONS } from "../../messages/drawing";
import { VEHICLE_TYPE_OPTIONS } from "../../messages/options";
import { radii, spacing } from "../../theme/metrics";

// Larger labels would take the height that the canvas needs.
const MAX_LABEL_SCALE = 1.3;

function Tool({ text, label = text, isSelected, sample, ...props }) {
	return (
		<SelectionCard label={label} isSelected={isSelected} fill="card" style={styles.tool} {...props}>
			{sample}
			<AppText
				variant="secondaryStrong"
				tone={isSelected ? "accent" : undefined}
				maxFontSizeMultiplier={MAX_LABEL_SCALE}
				numberOfLines={1}
				style={styles.label}
			>
				{text}
			</AppText>
		</SelectionCard>
	);
}

function OutlineTool({ vehicleType, onChange }) {
	const [isOpen, setIsOpen] = useState(false);
	const { label } = VEHICLE_TYPE_OPTIONS[vehicleType];

	function selectType(type) {
		setIsOpen(false);
		onChange(type);
	}

	return (
		<>
			<Tool
				role="button"
				aria-checked={undefined}
				text={label}
				label={`${label}, change outline`}
				sample={<Icon name="swap-horizontal" size={16} color="textSecondary" />}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<ModalSheet title="Outline" onClose={() => setIsOpen(false)}>
					<ChoiceList
						label="Vehicle type"
						hint="Your marks stay where they are on the page."
						options={VEHICLE_TYPE_OPTIONS}
						value={vehicleType}
						onChange={selectType}
					/>
				</ModalSheet>
			)}
		</>
	);
}

/** `selection` is `{damage, width}`: a key of DAMAGE_OPTIONS and one of STROKE_WIDTH_OPTIONS. */
export function DrawingTools({ selection, vehicleType, onSelect, onChangeVehicleType }) {
	const brushSurface = { backgroundColor: DAMAGE_OPTIONS[selection.damage].color };
	return (
		<View style={styles.tools}>
			<Row role="radiogroup" aria-label="Kind of damage">
				{Object.entries(DAMAGE_OPTIONS).map(([damage, { label, color }]) => (
					<Tool
						key={damage}
						text={label}
						isSelected={damage === selection.damage}
						sample={<View style={[styles.swatch, { backgroundColor: color }]} />}
						onPress={() => onSelect({ ...selection, damage })}
					/>
				))}
			</Row>
			<Row>
				{Object.entries(STROKE_WIDTH_OPTIONS).map(([width, { label }]) => (
					<Tool
						key={width}
						text={label}
						isSelected={width === selection.width}
						sample={<View style={[styles[width], brushSurface]} />}
						onPress={() => onSelect({ ...selection, width })}
					/>
				))}
				<OutlineTool vehicleType={vehicleType} onChange={onChangeVehicleType} />
			</Row>
		</View>
	);
}

const styles = StyleSheet.create({
	tools: { gap: spacing.sm },
	tool: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		paddingHorizontal: spacing.xs,
		paddingVertical: spacing.sm,
	},
	label: { flexShrink: 1 },
	swatch: { width: 16, height: 16, borderRadius: radii.pill },
	thin: { width: 22, height: 3, borderRadius: radii.pill },
	thick: { width: 22, height: 8, borderRadius: radii.pill },
});
