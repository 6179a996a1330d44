import { useRef } from "react";

import { Button } from "../../../components/Button";
import { Callout } from "../../../components/feedback/Callout";
import { IconButton } from "../../../components/IconButton";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Screen } from "../../../components/layout/Screen";
import { listRings } from "../../../domain/geo";
import { useBoundaryImport } from "../../../hooks/admin/useAreaImports";
import { useIsOnline } from "../../../hooks/sync/useSyncStatus";
import { describeBoundaryError } from "../../../messages/area";
import { BoundaryMap } from "./BoundaryMap";

/**
 * A screen that edits `editor`'s boundary or replaces it with a file's. `submitProps` are those of
 * the main button. `children` are sheets.
 */
export function BoundaryEditorLayout({ title, editor, submitProps, children }) {
	const isOnline = useIsOnline();
	const mapRef = useRef(null);
	const boundaryImport = useBoundaryImport((boundary, fileName) => {
		editor.importRings(listRings(boundary), fileName);
		mapRef.current?.showRings(listRings(boundary));
	});
	const { error } = editor;

	async function importFile() {
		editor.setError(null);
		editor.setError(await boundaryImport.pickFile());
	}

	const headerActions = (
		<>
			<IconButton
				icon="arrow-undo-outline"
				label="Undo"
				isDisabled={!editor.isDirty}
				onPress={editor.undo}
			/>
			<IconButton
				icon="trash-outline"
				label="Clear and redraw"
				isDisabled={editor.rings[0].length === 0}
				onPress={editor.clear}
			/>
		</>
	);

	const footer = (
		<>
			{error && <Callout tone="error" message={describeBoundaryError(error)} />}
			<ButtonRow>
				<Button
					label="Import file"
					aria-label="Import file in GeoJSON format"
					variant="secondary"
					isDisabled={!isOnline}
					isLoading={boundaryImport.isRunning}
					onPress={importFile}
				/>
				<Button {...submitProps} isDisabled={!isOnline || !editor.isDirty || !editor.isValid} />
			</ButtonRow>
		</>
	);

	return (
		<Screen
			title={title}
			headerActions={headerActions}
			offlineMessage="Offline. Saving needs a connection."
			isScrollable={false}
			footer={footer}
		>
			<BoundaryMap ref={mapRef} editor={editor} />
			{children}
		</Screen>
	);
}
