import { G, Path, Text } from "react-native-svg";

import town from "../../seed/town.json";

const MIN_LABEL_PIXELS_PER_METRE = 0.55;
const LABEL_MARGIN = 30;

const toPositions = (points) => points.map(([lat, lng]) => ({ lat, lng }));

/** Returns the transform for a label on the visible segment nearest the centre, or undefined. */
function getLabelTransform(street, { toPoint, size }) {
	const points = toPositions(street.points).map(toPoint);
	const getOffset = ({ x, y }) => Math.hypot(x - size.width / 2, y - size.height / 2);
	const [label] = points
		.slice(1)
		.map((end, index) => {
			const start = points[index];
			const angle = (Math.atan((end.y - start.y) / (end.x - start.x)) * 180) / Math.PI;
			return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2, angle: angle || 0 };
		})
		.filter(({ x, y }) => Math.min(x, y, size.width - x, size.height - y) > LABEL_MARGIN)
		.sort((first, second) => getOffset(first) - getOffset(second));
	return label && `translate(${label.x} ${label.y}) rotate(${label.angle})`;
}

function StreetLabel({ street, projection, color }) {
	const transform = getLabelTransform(street, projection);
	return (
		transform && (
			<G transform={transform}>
				<Text y={3.5} fill={color} fontSize={10} fontFamily="sans-serif" textAnchor="middle">
					{street.name}
				</Text>
			</G>
		)
	);
}

export function FakeTownLayer({ projection, colors }) {
	const { pixelsPerMetre, toPath } = projection;
	const joinPaths = (shapes) => shapes.map((points) => toPath(toPositions(points))).join("");

	function renderStreets(isMajor, widthInMetres) {
		const streets = town.streets.filter((street) => street.isMajor === isMajor);
		return (
			<Path
				d={joinPaths(streets.map((street) => street.points))}
				fill="none"
				stroke={colors.road}
				strokeWidth={Math.max(1, widthInMetres * pixelsPerMetre ** 0.7)}
				strokeLinecap="round"
				strokeLinejoin="round"
			/>
		);
	}

	return (
		<>
			<Path d={joinPaths(town.parks)} fill={colors.park} />
			<Path d={joinPaths(town.water)} fill={colors.water} />
			{renderStreets(false, 13)}
			{renderStreets(true, 24)}
			{pixelsPerMetre >= MIN_LABEL_PIXELS_PER_METRE &&
				town.streets.map((street, index) => (
					<StreetLabel key={index} street={street} projection={projection} color={colors.label} />
				))}
		</>
	);
}
