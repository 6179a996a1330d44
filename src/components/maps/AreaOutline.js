import { memo } from "react";

import { useAppearance } from "../../context/AppearanceContext";
import { useAdapters } from "../../context/ServicesContext";
import { convertRingToPositions, listRings } from "../../domain/geo";
import { useArea } from "../../hooks/useArea";

/** The intervention area's boundary, as a child of a map. */
export const AreaOutline = memo(function AreaOutline() {
	const { Polygon } = useAdapters().maps;
	const { colors } = useAppearance();
	const area = useArea();
	if (!area) return null;

	// An additional ring is an island or a hole, so only a single ring is certain to be all inside.
	const rings = listRings(area);
	return rings.map((ring, index) => (
		<Polygon
			key={index}
			ring={convertRingToPositions(ring)}
			strokeColor={colors.primary}
			fillColor={rings.length === 1 ? colors.areaFill : "transparent"}
			isDashed
		/>
	));
});
