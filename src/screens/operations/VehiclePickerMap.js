import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/layout/Card";
import { AppMap } from "../../components/maps/AppMap";
import { AreaOutline } from "../../components/maps/AreaOutline";
import { MapPin } from "../../components/maps/MapPin";
import { ReportSummary } from "../../components/reports/ReportSummary";
import { useAppearance } from "../../context/AppearanceContext";
import { computeRegion } from "../../domain/geo";
import { spacing } from "../../theme/metrics";

const REGION_SCALE = 1.5;

export function VehiclePickerMap({ reports, selectedIds, onToggle }) {
	const { colors } = useAppearance();
	const [initialRegion] = useState(() => computeRegion(reports, REGION_SCALE));
	const [pressedId, setPressedId] = useState(null);
	const pressedReport = reports.find(({ id }) => id === pressedId);

	function pressPin(reportId) {
		setPressedId(reportId);
		onToggle(reportId);
	}

	return (
		<View style={styles.fill}>
			<AppMap accessibilityLabel="Approved vehicles" initialRegion={initialRegion}>
				<AreaOutline />
				{reports.map(({ id, lat, lng, address }) => {
					const number = selectedIds.indexOf(id) + 1;
					const selectionProps = number
						? { fill: colors.primary, text: String(number), zIndex: 1 }
						: {};
					return (
						<MapPin
							key={id}
							status="approved"
							position={{ lat, lng }}
							label={number ? `${address}, stop ${number}` : address}
							onPress={() => pressPin(id)}
							{...selectionProps}
						/>
					);
				})}
			</AppMap>
			<Card style={styles.caption}>
				{pressedReport ? (
					<ReportSummary report={pressedReport} badge={null} />
				) : (
					<AppText variant="secondaryStrong" isCentered>
						Tap a pin to add or remove a vehicle.
					</AppText>
				)}
			</Card>
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	// At the top, because the map's attribution at the bottom must stay visible.
	caption: {
		position: "absolute",
		top: spacing.md,
		left: spacing.lg,
		right: spacing.lg,
		padding: spacing.md,
	},
});
