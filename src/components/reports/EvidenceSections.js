import { StyleSheet, View } from "react-native";

import { listInspectionMedia } from "../../domain/media";
import { EDITABLE_FIELDS } from "../../domain/records";
import { formatFieldValue, getFieldLabel } from "../../messages/fields";
import { formatCoordinates, formatDateTime, joinParts } from "../../messages/format";
import { OFFENCE_CONDITION_OPTIONS, OFFENCE_TYPE_OPTIONS } from "../../messages/options";
import { spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { DrawingView } from "../drawing/DrawingView";
import { IconTile } from "../IconTile";
import { Card } from "../layout/Card";
import { ListCard } from "../layout/ListCard";
import { Row } from "../layout/Row";
import { Section } from "../layout/Section";
import { MediaGrid } from "../media/MediaGrid";

function EmptyCard({ message }) {
	return (
		<Card>
			<AppText color="textSecondary">{message}</AppText>
		</Card>
	);
}

function SheetCard({ sheet }) {
	const rows = EDITABLE_FIELDS.sheet
		.map((name) => ({ name, text: formatFieldValue("sheet", name, sheet[name]) }))
		.filter(({ text }) => text);
	return (
		<ListCard>
			{rows.map(({ name, text }) => (
				<Row key={name} accessible isSpread wraps style={styles.sheetRow}>
					<AppText color="textSecondary">{getFieldLabel("sheet", name)}</AppText>
					<AppText selectable variant={name === "notes" ? "body" : "rowTitle"} style={styles.value}>
						{text}
					</AppText>
				</Row>
			))}
		</ListCard>
	);
}

function OffenceCard({ offence }) {
	return (
		<Card>
			<Row gap="md">
				<IconTile icon="document-text-outline" />
				<View style={styles.fill}>
					<AppText variant="rowTitle">{OFFENCE_TYPE_OPTIONS[offence.type].label}</AppText>
					<AppText variant="secondary" color="textSecondary">
						{joinParts(formatDateTime(offence.observedAt), formatCoordinates(offence))}
					</AppText>
				</View>
			</Row>
			{offence.motive ? <AppText>{offence.motive}</AppText> : null}
			{offence.conditions.length > 0 && (
				<Row wraps>
					{offence.conditions.map((condition) => (
						<Badge key={condition} {...OFFENCE_CONDITION_OPTIONS[condition]} />
					))}
				</Row>
			)}
		</Card>
	);
}

/** A report's photos, sheet, offences and drawing, read-only. */
export function EvidenceSections({ report }) {
	const { sheet, offences, drawing } = report;
	const mediaList = listInspectionMedia(report);
	return (
		<>
			<Section title="Photos and videos">
				{mediaList.length > 0 ? (
					<Card>
						<MediaGrid mediaList={mediaList} columnCount={3} />
					</Card>
				) : (
					<EmptyCard message="No photos were taken." />
				)}
			</Section>
			<Section title="Vehicle">
				{sheet ? <SheetCard sheet={sheet} /> : <EmptyCard message="No vehicle sheet was saved." />}
			</Section>
			<Section title={offences.length > 1 ? "Offences" : "Offence"}>
				{offences.map((offence) => (
					<OffenceCard key={offence.id} offence={offence} />
				))}
				{offences.length === 0 && <EmptyCard message="No offence was recorded." />}
			</Section>
			{drawing && (
				<Section title="Damage drawing">
					<Card>
						<DrawingView
							vehicleType={drawing.vehicleType}
							strokes={drawing.strokes}
							style={styles.drawing}
						/>
					</Card>
				</Section>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	sheetRow: { rowGap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
	value: { flexShrink: 1 },
	drawing: { width: "75%", alignSelf: "center" },
});
