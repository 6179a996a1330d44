import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "../../../components/AppText";
import { ConfirmSheet } from "../../../components/feedback/ConfirmSheet";
import { IconButton } from "../../../components/IconButton";
import { MissingRecordScreen } from "../../../components/layout/MissingRecordScreen";
import { Row } from "../../../components/layout/Row";
import { ReportGate } from "../../../components/reports/ReportGate";
import { useAppearance } from "../../../context/AppearanceContext";
import { findMedia, listInspectionMedia, listRelatedMedia } from "../../../domain/media";
import { useRemoveMedia } from "../../../hooks/inspection/useInspectionMedia";
import { useAvailableActions } from "../../../hooks/reports/useAvailableActions";
import { useLeaveAfterSave } from "../../../hooks/useLeaveAfterSave";
import { formatDateTime } from "../../../messages/format";
import { identifyVehicle } from "../../../messages/vehicle";
import { spacing } from "../../../theme/metrics";
import { MediaPager } from "./MediaPager";

const KIND_TITLES = { photo: "Photo", video: "Video", drawing: "Damage drawing" };
const PURPOSE_TITLES = {
	citizen: "Resident's photo",
	notice: "Notice photo",
	reinspection: "Recheck photo",
	collection: "Crew's photo",
};

function getMediaTitle({ kind, purpose }) {
	return PURPOSE_TITLES[purpose] ?? KIND_TITLES[kind];
}

function MediaViewer({ report, initialMediaId }) {
	const navigation = useNavigation();
	const isFocused = useIsFocused();
	const { colors } = useAppearance();
	const { top, bottom } = useSafeAreaInsets();
	const canEdit = useAvailableActions(report).edit;
	const removeMedia = useRemoveMedia();
	const { isSaved, markSaved } = useLeaveAfterSave();
	const [mediaId, setMediaId] = useState(initialMediaId);
	const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
	const media = findMedia(report, mediaId);
	const surface = {
		backgroundColor: colors.mediaBackground,
		paddingTop: top,
		paddingBottom: bottom,
	};

	if (!media) {
		if (removeMedia.isRunning || isSaved) return <View style={[styles.fill, surface]} />;
		return (
			<MissingRecordScreen
				screenTitle="Photos"
				icon="image-outline"
				title="This photo or video has been deleted"
				message="It is no longer part of the report."
			/>
		);
	}

	const mediaList = listRelatedMedia(report, media);
	const canDelete = canEdit && listInspectionMedia(report).includes(media);

	async function deleteMedia() {
		const { isSuccess } = await removeMedia.run(media);
		if (isSuccess) markSaved();
	}

	return (
		<View style={[styles.fill, surface]}>
			{isFocused && <StatusBar style="light" />}
			<Row gap="xs" style={styles.header}>
				<IconButton icon="close" label="Close viewer" color="onMedia" onPress={navigation.goBack} />
				<View style={styles.fill}>
					<AppText role="heading" variant="subheading" color="onMedia">
						{getMediaTitle(media)}
					</AppText>
					<AppText variant="secondary" color="onMedia">
						{media.createdAt ? `Added ${formatDateTime(media.createdAt)}` : "Not uploaded yet"}
					</AppText>
				</View>
				{canDelete && (
					<IconButton
						icon="trash-outline"
						label={`Delete ${media.kind}`}
						color="onMedia"
						onPress={() => setIsConfirmingDelete(true)}
					/>
				)}
			</Row>
			{/* The key keeps the scroll offset on `media` when an upload or a sync reorders the list. */}
			<MediaPager
				key={mediaList.map(({ id }) => id).join()}
				mediaList={mediaList}
				index={mediaList.indexOf(media)}
				getLabel={getMediaTitle}
				onIndexChange={(index) => setMediaId(mediaList[index].id)}
			/>
			{isConfirmingDelete && canDelete && (
				<ConfirmSheet
					title={`Delete this ${media.kind}?`}
					message={`${identifyVehicle(report)}. The ${media.kind} will be removed from its evidence for good.`}
					confirmLabel="Delete"
					isDestructive
					isLoading={removeMedia.isRunning}
					error={removeMedia.error}
					onConfirm={deleteMedia}
					onClose={() => setIsConfirmingDelete(false)}
				/>
			)}
		</View>
	);
}

export function MediaViewerScreen({ route }) {
	const { reportId, mediaId } = route.params;
	return (
		<ReportGate reportId={reportId} title="Photos">
			{(report) => <MediaViewer report={report} initialMediaId={mediaId} />}
		</ReportGate>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	header: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
