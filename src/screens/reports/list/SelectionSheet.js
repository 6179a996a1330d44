import BottomSheet, { BottomSheetFlatList, BottomSheetView } from "@gorhom/bottom-sheet";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { ReportCard } from "../../../components/reports/ReportCard";
import { ReportSummary } from "../../../components/reports/ReportSummary";
import { useAppearance } from "../../../context/AppearanceContext";
import { useDirections } from "../../../hooks/location/useDirections";
import { useDistanceText } from "../../../hooks/location/useLocation";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { formatAge, joinParts } from "../../../messages/format";
import { formatVehicleName } from "../../../messages/vehicle";
import { radii, spacing } from "../../../theme/metrics";

const LIST_SNAP_POINTS = ["60%", "100%"];

// The library's background and handle are sliders to a screen reader, with nothing to adjust.
function SheetBackground({ style }) {
	const { colors } = useAppearance();
	const surface = { backgroundColor: colors.card, boxShadow: colors.raisedShadow };
	return <View style={[style, styles.background, surface]} />;
}

function SheetHandle() {
	const { colors } = useAppearance();
	return <View style={[styles.handle, { backgroundColor: colors.tones.neutral.outline }]} />;
}

function SelectedReport({ report, onOpen, onClose }) {
	const openDirections = useDirections();
	const distance = useDistanceText(report);
	const details = joinParts(formatVehicleName(report.sheet), formatAge(report.createdAt), distance);
	return (
		<BottomSheetView onAccessibilityEscape={onClose} style={styles.content}>
			<ReportSummary report={report} details={details} />
			<ButtonRow>
				<Button
					label="Navigate"
					icon="navigate"
					variant="secondary"
					onPress={() => openDirections(report)}
				/>
				<Button label="Open report" onPress={() => onOpen(report)} />
			</ButtonRow>
		</BottomSheetView>
	);
}

function useAndroidBack(onBack) {
	useFocusEffect(
		useCallback(() => {
			if (Platform.OS !== "android") return undefined;
			const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
				onBack();
				return true;
			});
			return () => subscription.remove();
		}, [onBack]),
	);
}

/** Shows the map's selected report, or lists the `reports` that share one spot. */
export function SelectionSheet({ reports, onOpen, onClose }) {
	const isList = reports.length > 1;
	const listTitle = `${reports.length} reports at this spot`;
	useAndroidBack(onClose);
	useAnnouncement(isList ? listTitle : `${reports[0].address} selected`);

	return (
		<BottomSheet
			key={isList ? "list" : "report"}
			accessible={false}
			accessibilityRole={null}
			accessibilityLabel={null}
			enablePanDownToClose
			enableDynamicSizing={!isList}
			snapPoints={isList ? LIST_SNAP_POINTS : undefined}
			backgroundComponent={SheetBackground}
			handleComponent={SheetHandle}
			onClose={onClose}
		>
			{isList ? (
				<BottomSheetFlatList
					data={reports}
					onAccessibilityEscape={onClose}
					contentContainerStyle={styles.content}
					ListHeaderComponent={
						<AppText role="heading" variant="subheading">
							{listTitle}
						</AppText>
					}
					renderItem={({ item }) => <ReportCard report={item} onPress={onOpen} />}
				/>
			) : (
				<SelectedReport report={reports[0]} onOpen={onOpen} onClose={onClose} />
			)}
		</BottomSheet>
	);
}

const styles = StyleSheet.create({
	background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
	handle: {
		alignSelf: "center",
		width: 40,
		height: 4,
		marginVertical: spacing.md,
		borderRadius: radii.pill,
	},
	content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
