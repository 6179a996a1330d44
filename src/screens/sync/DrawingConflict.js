import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "../../components/Button";
import { DrawingView } from "../../components/drawing/DrawingView";
import { Row } from "../../components/layout/Row";
import { ConflictLayout } from "../../components/sync/ConflictLayout";
import { VersionCard } from "../../components/sync/VersionCard";
import { describeConflict } from "../../messages/conflicts";
import { describeStrokes } from "../../messages/drawing";

/** Two drawings side by side. `onSave` receives "mine" or "theirs". */
export function DrawingConflict({ mine, theirs, isSaving, onSave, ...layoutProps }) {
	const [choice, setChoice] = useState("mine");
	return (
		<ConflictLayout
			message={describeConflict(theirs.updatedAt)}
			footnote="A report has one drawing. You can add to the one that you keep."
			footer={
				<Button
					label={choice === "mine" ? "Keep your drawing" : "Keep their drawing"}
					isLoading={isSaving}
					onPress={() => onSave(choice)}
				/>
			}
			{...layoutProps}
		>
			<Row role="radiogroup" aria-label="Drawing" style={styles.versions}>
				{Object.entries({ mine, theirs }).map(([side, { vehicleType, strokes }]) => (
					<VersionCard
						key={side}
						subject="Drawing"
						side={side}
						text={describeStrokes(strokes)}
						isSelected={side === choice}
						onPress={() => setChoice(side)}
						style={styles.version}
					>
						<DrawingView vehicleType={vehicleType} strokes={strokes} />
					</VersionCard>
				))}
			</Row>
		</ConflictLayout>
	);
}

const styles = StyleSheet.create({
	versions: { alignItems: "stretch" },
	version: { flex: 1 },
});
