import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { ListCard } from "../../components/layout/ListCard";
import { ListRow } from "../../components/layout/ListRow";
import { Section } from "../../components/layout/Section";
import { formatDate, joinParts } from "../../messages/format";
import { spacing } from "../../theme/metrics";

function describeCollection({ collection, hold }) {
	const event = hold ? "Collected while on hold" : "Collected after it left the route";
	return joinParts(event, formatDate(collection.occurredAt));
}

/** Vehicles that a crew collected before learning that the stop had been withdrawn. */
export function LateCollections({ reports }) {
	const navigation = useNavigation();
	if (reports.length === 0) return null;
	return (
		<View style={styles.section}>
			<Section title="Late collections to follow up">
				<ListCard>
					{reports.map((report) => (
						<ListRow
							key={report.id}
							icon="warning"
							tone={report.hold ? "error" : "warning"}
							title={joinParts(report.sheet?.plate, report.address)}
							subtitle={describeCollection(report)}
							onPress={() => navigation.navigate("ReportDetail", { reportId: report.id })}
						/>
					))}
				</ListCard>
			</Section>
		</View>
	);
}

const styles = StyleSheet.create({
	section: { paddingBottom: spacing.lg },
});
