import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { FLOATING_BUTTON_CLEARANCE } from "../../components/FloatingActionButton";
import { Section } from "../../components/layout/Section";
import { hasWindowEnded } from "../../domain/schedule";
import { useAreaClock } from "../../hooks/useAreaClock";
import { formatDateHeading } from "../../messages/operations";
import { spacing } from "../../theme/metrics";
import { OperationCard } from "./OperationCard";

/** `operations` are sorted by date; the first of each date gets a heading. */
export function OperationList({ operations, onPress, ...listProps }) {
	const clock = useAreaClock();

	function renderOperation({ item: operation, index }) {
		const card = (
			<OperationCard
				operation={operation}
				isOverdue={!operation.isFinished && hasWindowEnded(operation, clock)}
				onPress={() => onPress(operation)}
			/>
		);
		const isFirstOfDate = operations[index - 1]?.date !== operation.date;
		return (
			<View style={styles.row}>
				{isFirstOfDate ? (
					<Section title={formatDateHeading(operation.date, clock.date)}>{card}</Section>
				) : (
					card
				)}
			</View>
		);
	}

	return (
		<FlashList
			data={operations}
			keyExtractor={({ id }) => id}
			renderItem={renderOperation}
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={styles.content}
			{...listProps}
		/>
	);
}

const styles = StyleSheet.create({
	content: { padding: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
	row: { paddingBottom: spacing.md },
});
