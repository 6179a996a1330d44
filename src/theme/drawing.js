/** A drawing is on white in both themes. The damage colours are stored in each stroke. */
export const damageColors = { broken: "#C72C22", scratch: "#E08A00", dent: "#1A6BFF" };

export const drawingLabelColor = "#6D6359";

const OUTLINE = "#6D6359";

/** SVG presentation attributes for each part of a vehicle outline. */
export const outlinePartStyles = {
	body: { fill: "#F7F4EF", stroke: OUTLINE, strokeWidth: 3 },
	panel: { fill: "#EAE5DD", stroke: OUTLINE, strokeWidth: 2.5 },
	glass: { fill: "#DCE6F1", stroke: OUTLINE, strokeWidth: 2.5 },
	lamp: { fill: "#FFFFFF", stroke: OUTLINE, strokeWidth: 2 },
	rubber: { fill: "#3D3934" },
	seam: { fill: "none", stroke: OUTLINE, strokeWidth: 2 },
	crease: { fill: "none", stroke: "#C5BDB2", strokeWidth: 2.5 },
};
