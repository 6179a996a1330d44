import { useMemo, useState } from "react";

import {
	appendVertex,
	deleteVertex,
	findCrossingEdges,
	insertVertex,
	MIN_VERTEX_COUNT,
	moveVertex,
} from "../../domain/boundary";

const EMPTY_STEP = { rings: [[]], isDrawing: true };

/**
 * A boundary under edit, with its undo history. While `isDrawing`, a new vertex follows the last
 * one; afterwards it splits the nearest edge. Without `initialRings`, the boundary starts empty.
 */
export function useBoundaryEditor(initialRings) {
	const [steps, setSteps] = useState([initialRings ? { rings: initialRings } : EMPTY_STEP]);
	const [selectedVertex, selectVertex] = useState(null);
	const [error, setError] = useState(null);
	const { rings, isDrawing = false, fileName } = steps.at(-1);
	const crossingEdges = useMemo(() => findCrossingEdges(rings), [rings]);
	const hasArea = rings[0].length >= MIN_VERTEX_COUNT;

	function updateSteps(getSteps) {
		selectVertex(null);
		setError(null);
		setSteps(getSteps);
	}

	const pushStep = (step) => updateSteps((current) => [...current, step]);
	const editRings = (editedRings) => pushStep({ rings: editedRings, isDrawing });

	return {
		rings,
		isDrawing,
		/** The name of the imported file, until the next edit. */
		fileName,
		crossingEdges,
		hasArea,
		isValid: hasArea && !crossingEdges,
		isDirty: steps.length > 1,
		selectedVertex,
		selectVertex,
		/** The last failure to import or save, until the next edit. */
		error,
		setError,
		addVertex: (position) =>
			editRings(
				isDrawing || !hasArea ? appendVertex(rings, position) : insertVertex(rings, position),
			),
		moveVertex: (vertex, position) => editRings(moveVertex(rings, vertex, position)),
		deleteVertex: (vertex) => editRings(deleteVertex(rings, vertex)),
		closeShape: () => pushStep({ rings }),
		importRings: (importedRings, name) => pushStep({ rings: importedRings, fileName: name }),
		clear: () => pushStep(EMPTY_STEP),
		undo: () => updateSteps((current) => (current.length > 1 ? current.slice(0, -1) : current)),
	};
}
