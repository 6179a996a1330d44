import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/layout/Row";
import { Touchable } from "../../components/Touchable";
import { useAppearance } from "../../context/AppearanceContext";
import { joinParts } from "../../messages/format";
import { STOP_STATE_OPTIONS, UNAVAILABLE_VEHICLE_LABEL } from "../../messages/operations";
import { formatVehicleName } from "../../messages/vehicle";
import { radii, spacing } from "../../theme/metrics";
import { StopStateBadge } from "./StopStateBadge";

/** One stop of a list. `handle` is shown at its end, outside the pressable area. */
export function StopRow({ stop, handle, onPress }) {
	const { colors } = useAppearance();
	const { report, number, state, isQueued } = stop;
	const title = report?.address ?? UNAVAILABLE_VEHICLE_LABEL;
	const vehicle =
		report && joinParts(report.sheet?.plate ?? "No plate", formatVehicleName(report.sheet));
	const stateLabel = STOP_STATE_OPTIONS[state]?.label;
	const queueLabel = isQueued && "Waiting to send";
	const labelParts = [number && `Stop ${number}`, title, vehicle, queueLabel, stateLabel];

	return (
		<Row gap="xs" style={{ backgroundColor: colors.card }}>
			<Touchable
				aria-label={labelParts.filter(Boolean).join(", ")}
				onPress={() => onPress(stop)}
				style={[styles.main, !handle && styles.withoutHandle]}
			>
				<View style={[styles.number, { backgroundColor: colors.secondaryButton }]}>
					{number ? (
						<AppText variant="secondaryStrong">{number}</AppText>
					) : (
						<Icon name="remove" size={16} color="textSecondary" />
					)}
				</View>
				<Row gap="xs" isSpread wraps style={styles.content}>
					<View style={styles.text}>
						<AppText variant="rowTitle">{title}</AppText>
						{vehicle && (
							<AppText variant="secondary" color="textSecondary">
								{vehicle}
							</AppText>
						)}
						{queueLabel && (
							<AppText variant="secondaryStrong" color="warning">
								{queueLabel}
							</AppText>
						)}
					</View>
					<StopStateBadge stop={stop} />
				</Row>
			</Touchable>
			{handle}
		</Row>
	);
}

const styles = StyleSheet.create({
	main: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.md,
		minHeight: 60,
		paddingLeft: spacing.md,
		paddingVertical: spacing.md - 2,
	},
	withoutHandle: { paddingRight: spacing.md },
	number: {
		minWidth: 32,
		minHeight: 32,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radii.pill,
	},
	content: { flex: 1 },
	text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
