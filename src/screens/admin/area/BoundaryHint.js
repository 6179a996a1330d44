import { StyleSheet } from "react-native";

import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Card } from "../../../components/layout/Card";
import { Row } from "../../../components/layout/Row";
import { LiveText } from "../../../components/LiveText";
import { countVertices } from "../../../domain/boundary";
import { BOUNDARY_ERROR_MESSAGES } from "../../../messages/area";
import { formatCount } from "../../../messages/format";
import { radii, spacing } from "../../../theme/metrics";

/** Returns `{icon, tone?, text, action?}` for the most important thing to say now. */
function getHint({ editor, isTooDetailed, onShowCrossing }) {
	const { rings, selectedVertex, fileName } = editor;
	if (selectedVertex) {
		const onPress = () => editor.deleteVertex(selectedVertex);
		return {
			icon: "move",
			text: `Point ${selectedVertex.number}. Tap the map to move it there.`,
			action: { label: "Delete point", variant: "destructiveText", onPress },
		};
	}
	if (editor.crossingEdges) {
		const action = { label: "Show", onPress: onShowCrossing };
		return {
			icon: "alert-circle",
			tone: "error",
			text: BOUNDARY_ERROR_MESSAGES.self_intersection,
			action,
		};
	}
	if (fileName) {
		const text = `${fileName}: ${formatCount(countVertices(rings), "point")}. Check the outline, then save.`;
		return { icon: "checkmark-circle", tone: "success", text };
	}
	if (isTooDetailed) return { icon: "search", text: "Zoom in to edit this boundary's points." };
	if (editor.isDrawing || !editor.hasArea) {
		const action = editor.hasArea && { label: "Close shape", onPress: editor.closeShape };
		return { icon: "create-outline", text: "Tap each corner of your area in turn.", action };
	}
	return {
		icon: "create-outline",
		text: "Tap the map to add a point. Hold and drag a point to move it, or tap it to delete it.",
	};
}

export function BoundaryHint(props) {
	const { icon, tone, text, action } = getHint(props);
	return (
		<Card style={styles.card}>
			<Row>
				<Icon name={icon} size={18} tone={tone ?? "accent"} />
				<LiveText
					text={text}
					variant="secondaryStrong"
					tone={tone}
					maxFontSizeMultiplier={1.4}
					style={styles.text}
				/>
				{action && <Button variant="text" isCompact style={styles.action} {...action} />}
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: {
		justifyContent: "center",
		minHeight: 54,
		paddingHorizontal: spacing.md,
		paddingVertical: spacing.xs,
		borderRadius: radii.button,
	},
	text: { flex: 1, paddingVertical: spacing.xs },
	action: { maxWidth: "45%", paddingHorizontal: spacing.xs },
});
