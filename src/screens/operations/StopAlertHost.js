import { useEffect } from "react";
import {
	AccessibilityInfo,
	Keyboard,
	Modal,
	Platform,
	ScrollView,
	StyleSheet,
	View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Card } from "../../components/layout/Card";
import { PlateBadge } from "../../components/reports/PlateBadge";
import { ReportSummary } from "../../components/reports/ReportSummary";
import { useAppearance } from "../../context/AppearanceContext";
import { useAdapters } from "../../context/ServicesContext";
import { useStopAlerts } from "../../hooks/operations/useStopAlerts";
import { joinParts } from "../../messages/format";
import { describeWithdrawal, formatSchedule } from "../../messages/operations";
import { spacing } from "../../theme/metrics";

const TITLE = "Do not collect";

/** Covers everything. iOS cannot present a Modal while another one is showing. */
function TopLayer({ children }) {
	if (Platform.OS === "ios") {
		return (
			<FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
		);
	}
	// Android's Back button does not dismiss it.
	return (
		<Modal
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={TITLE}
			onRequestClose={() => {}}
		>
			{children}
		</Modal>
	);
}

function AlertCard({ alert: { stop, operation, plate, address } }) {
	return (
		<Card>
			{stop.report ? (
				<ReportSummary report={stop.report} badge={null} />
			) : (
				<>
					<PlateBadge plate={plate} />
					<AppText variant="rowTitle">{address}</AppText>
				</>
			)}
			<View>
				<AppText variant="rowTitle" color="error">
					{describeWithdrawal(stop)}
				</AppText>
				<AppText variant="secondary" color="textSecondary">
					{joinParts(operation.truckLabel, formatSchedule(operation))}
				</AppText>
			</View>
		</Card>
	);
}

/** Interrupts an operator, on any screen, when a stop is held, removed or cancelled. */
export function StopAlertHost() {
	const { colors } = useAppearance();
	const { haptics } = useAdapters();
	const insets = useSafeAreaInsets();
	const { alerts, acknowledgeAlerts } = useStopAlerts();
	const alertCount = alerts.length;

	useEffect(() => {
		if (alertCount === 0) return;
		Keyboard.dismiss();
		haptics.notifyError();
		AccessibilityInfo.announceForAccessibility(TITLE);
	}, [alertCount, haptics]);

	if (alertCount === 0) return null;
	const surface = {
		backgroundColor: colors.destructive,
		paddingTop: insets.top,
		paddingBottom: insets.bottom + spacing.md,
	};

	// The button scrolls with the vehicles, so it is reached only past the last one. It is also
	// usually away from the screen's footer, where a tap may already be on its way.
	return (
		<TopLayer>
			<View role="alert" style={[styles.fill, surface]}>
				<ScrollView contentContainerStyle={styles.content}>
					<View style={styles.heading}>
						<Icon name="hand-left" size={64} color="onPrimary" />
						<AppText role="heading" variant="title" color="onPrimary" isCentered>
							{TITLE}
						</AppText>
						<AppText color="onPrimary" isCentered>
							{alertCount === 1
								? "Leave this vehicle where it is."
								: `Leave these ${alertCount} vehicles where they are.`}
						</AppText>
					</View>
					{alerts.map((alert) => (
						<AlertCard key={`${alert.operationId}:${alert.reportId}`} alert={alert} />
					))}
					<Button label="I understand" variant="secondary" onPress={acknowledgeAlerts} />
				</ScrollView>
			</View>
		</TopLayer>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	content: { flexGrow: 1, justifyContent: "center", gap: spacing.md, padding: spacing.lg },
	heading: { alignItems: "center", gap: spacing.sm, paddingBottom: spacing.md },
});
