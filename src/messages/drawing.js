import { damageColors } from "../theme/drawing";
import { formatCount } from "./format";

export const DRAWING_TITLE = "Damage drawing";

export const DAMAGE_OPTIONS = {
	broken: { label: "Broken", color: damageColors.broken },
	scratch: { label: "Scratch", color: damageColors.scratch },
	dent: { label: "Dent", color: damageColors.dent },
};

export const STROKE_WIDTH_OPTIONS = { thin: { label: "Thin" }, thick: { label: "Thick" } };

/** Returns "2 broken marks, 1 dent mark", or "No marks". */
export function describeStrokes(strokes) {
	const counts = Object.values(DAMAGE_OPTIONS).map(({ label, color }) => {
		const strokeCount = strokes.filter((stroke) => stroke.color === color).length;
		return strokeCount > 0 && formatCount(strokeCount, `${label.toLowerCase()} mark`);
	});
	return counts.filter(Boolean).join(", ") || "No marks";
}
