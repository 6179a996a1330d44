import { StyleSheet, View } from "react-native";

import { findCoverPhoto } from "../../domain/media";
import { VEHICLE_TYPE_OPTIONS } from "../../messages/options";
import { describeVehicle } from "../../messages/vehicle";
import { AppText } from "../AppText";
import { Row } from "../layout/Row";
import { MediaImage } from "./MediaImage";
import { PlateBadge } from "./PlateBadge";
import { StatusBadge } from "./StatusBadge";

/** Identifies a vehicle: photo, plate, address and one line of `details`. */
export function ReportSummary({
	report,
	badge = <StatusBadge status={report.status} />,
	details = describeVehicle(report),
	style,
}) {
	return (
		<Row gap="md" style={style}>
			<MediaImage
				media={findCoverPhoto(report)}
				placeholderIcon={VEHICLE_TYPE_OPTIONS[report.sheet?.type ?? "car"].icon}
				style={styles.photo}
			/>
			<View style={styles.text}>
				<Row gap="xs" isSpread wraps>
					<PlateBadge plate={report.sheet?.plate} />
					{badge}
				</Row>
				<AppText variant="rowTitle" numberOfLines={2}>
					{report.address}
				</AppText>
				<AppText variant="secondary" color="textSecondary" numberOfLines={2}>
					{details}
				</AppText>
			</View>
		</Row>
	);
}

const styles = StyleSheet.create({
	photo: { width: 66, height: 66 },
	text: { flex: 1, gap: 2 },
});
