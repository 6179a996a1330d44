import { memo } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "../../../components/Chip";
import { FILTER_OPTIONS } from "../../../messages/reports";
import { spacing } from "../../../theme/metrics";

const FilterChip = memo(function FilterChip({ filter, count, isSelected, onSelect }) {
	const { label } = FILTER_OPTIONS[filter];
	return (
		<Chip
			label={count === null ? label : `${label} ${count}`}
			isSelected={isSelected}
			onPress={() => onSelect(filter)}
		/>
	);
});

export function FilterChips({ filterCounts, showsCounts, value, onChange }) {
	return (
		<ScrollView
			horizontal
			role="radiogroup"
			aria-label="Filter"
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.chips}
		>
			{filterCounts.map(({ filter, count }) => (
				<FilterChip
					key={filter}
					filter={filter}
					count={showsCounts ? count : null}
					isSelected={filter === value}
					onSelect={onChange}
				/>
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm - 2 },
});
