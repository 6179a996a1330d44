import { memo } from "react";

import { useAppearance } from "../../../context/AppearanceContext";
import { useAdapters } from "../../../context/ServicesContext";
import { MIN_VERTEX_COUNT, simplifyForDisplay } from "../../../domain/boundary";
import { convertRingToPositions } from "../../../domain/geo";

/** The outline under edit, with any crossing edges marked, as a child of a map. */
export const BoundaryShape = memo(function BoundaryShape({ rings, crossingEdges, region }) {
	const { Polygon, Polyline } = useAdapters().maps;
	const { colors } = useAppearance();

	if (rings[0].length < MIN_VERTEX_COUNT) {
		return <Polyline positions={convertRingToPositions(rings[0])} color={colors.primary} />;
	}
	return (
		<>
			{simplifyForDisplay(rings, region).map((ring, index) => (
				<Polygon
					key={index}
					ring={convertRingToPositions(ring)}
					strokeColor={colors.primary}
					fillColor={rings.length === 1 ? colors.areaFill : "transparent"}
				/>
			))}
			{crossingEdges?.map((edge, index) => (
				<Polyline key={index} positions={convertRingToPositions(edge)} color={colors.error} />
			))}
		</>
	);
});
