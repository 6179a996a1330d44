import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/layout/Card";
import { MediaImage } from "../../components/reports/MediaImage";
import { PlateBadge } from "../../components/reports/PlateBadge";
import { findCoverPhoto } from "../../domain/media";
import { formatVehicleName } from "../../messages/vehicle";
import { spacing } from "../../theme/metrics";
import { DetailLine } from "./DetailLine";

/** What the crew compares with the vehicle in front of them. */
export function VehicleIdentity({ report }) {
	return (
		<Card isFlush>
			<MediaImage
				media={findCoverPhoto(report)}
				variant="full"
				label="The vehicle at its inspection"
				placeholderIcon="car-outline"
				style={styles.photo}
			/>
			<View style={styles.text}>
				<PlateBadge plate={report.sheet?.plate} isLarge />
				<View>
					<AppText variant="subheading">{formatVehicleName(report.sheet)}</AppText>
					<AppText color="textSecondary">{report.address}</AppText>
				</View>
				<DetailLine label="VIN" value={report.sheet?.vin} />
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	photo: { aspectRatio: 2, borderRadius: 0 },
	text: { gap: spacing.sm, padding: spacing.lg },
});
