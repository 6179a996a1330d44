import { useNavigation } from "@react-navigation/native";
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button, BUTTON_HEIGHT } from "../../components/Button";
import { Callout } from "../../components/feedback/Callout";
import { DiscardGuard } from "../../components/forms/DiscardGuard";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/layout/Screen";
import {
	addStroke,
	canUndo,
	clearStrokes,
	countRemainingPoints,
	STROKE_WIDTHS,
	undoChange,
} from "../../domain/drawing";
import { useDrawingEditor } from "../../hooks/inspection/useDrawingEditor";
import { useLeaveAfterSave } from "../../hooks/useLeaveAfterSave";
import { DAMAGE_OPTIONS, DRAWING_TITLE } from "../../messages/drawing";
import { spacing } from "../../theme/metrics";
import { DrawingCanvas } from "./DrawingCanvas";
import { DrawingTools } from "./DrawingTools";

export function DrawingEditor({ report }) {
	const navigation = useNavigation();
	const { state, setState, canSave, hasDraftFailed, save } = useDrawingEditor(report);
	const [selection, setSelection] = useState({ damage: "broken", width: "thin" });
	const { isSaved, markSaved } = useLeaveAfterSave();
	const viewRef = useRef(null);
	const isLocked = save.isRunning || isSaved;

	// On iOS a stroke to the right would otherwise be a swipe back.
	useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

	const brush = useMemo(
		() => ({
			color: DAMAGE_OPTIONS[selection.damage].color,
			width: STROKE_WIDTHS[selection.width],
		}),
		[selection],
	);
	const commitStroke = useCallback(
		(points) => setState((current) => addStroke(current, { ...brush, points })),
		[brush, setState],
	);

	async function saveDrawing() {
		const { isSuccess } = await save.run(viewRef);
		if (isSuccess) markSaved();
	}

	return (
		<Screen
			title={DRAWING_TITLE}
			isScrollable={false}
			headerActions={
				<>
					<IconButton
						icon="arrow-undo-outline"
						label="Undo"
						isDisabled={isLocked || !canUndo(state)}
						onPress={() => setState(undoChange)}
					/>
					<IconButton
						icon="trash-outline"
						label="Clear"
						isDisabled={isLocked || state.strokes.length === 0}
						onPress={() => setState(clearStrokes)}
					/>
				</>
			}
			footer={
				canSave ? (
					<Button label="Save drawing" isLoading={isLocked} onPress={saveDrawing} />
				) : (
					<View style={styles.hint}>
						<AppText variant="rowTitle" color="textSecondary" isCentered>
							Draw on the outline to begin
						</AppText>
					</View>
				)
			}
		>
			<View style={styles.content}>
				{countRemainingPoints(state.strokes) === 0 && (
					<Callout tone="warning" message="The drawing is full. Undo a mark to draw more." />
				)}
				{hasDraftFailed && (
					<Callout
						tone="error"
						message="This phone's storage is full, so your latest marks aren't kept. Free some space, then save."
					/>
				)}
				<DrawingCanvas
					viewRef={viewRef}
					vehicleType={state.vehicleType}
					strokes={state.strokes}
					brush={brush}
					isDisabled={isLocked}
					onStroke={commitStroke}
				/>
				<DrawingTools
					selection={selection}
					vehicleType={state.vehicleType}
					onSelect={setSelection}
					onChangeVehicleType={(vehicleType) => setState({ ...state, vehicleType })}
				/>
			</View>
			<DiscardGuard isActive={hasDraftFailed && !isSaved} />
		</Screen>
	);
}

const styles = StyleSheet.create({
	// As tall as the button that replaces it, so that the canvas keeps its size.
	hint: { minHeight: BUTTON_HEIGHT, justifyContent: "center" },
	content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
