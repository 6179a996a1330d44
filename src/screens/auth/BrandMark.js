import Svg, { Path } from "react-native-svg";

// The paths of assets/mark.svg, cropped to their bounds.
const VIEW_BOX = { x: 180, y: 286, width: 664, height: 488 };
const BODY_PATH =
	"M236 584c-29 0-48-20-48-48v-46c0-24 7-42 20-62l54-84c21-33 52-50 92-50h166c36 0 64 13 88 39l72 79 94 20c40 9 62 36 62 76v28c0 28-19 48-48 48h-8a98 98 0 1 0-192 0H436a98 98 0 1 0-192 0zM288 416h134v-72h-62c-24 0-41 9-54 29l-24 36q-4 7 6 7zM460 416h146q11 0 4-8l-41-44c-13-14-28-20-48-20h-61z";
const WHEELS_PATH =
	"M340 496a70 70 0 1 0 0 140 70 70 0 0 0 0-140zm0 44a26 26 0 1 1 0 52 26 26 0 0 1 0-52zM684 496a70 70 0 1 0 0 140 70 70 0 0 0 0-140zm0 44a26 26 0 1 1 0 52 26 26 0 0 1 0-52z";
const KERB_PATH = "M208 686h436q22 0 22 22v16q0 22 22 22h128";

export function BrandMark({ width, color }) {
	return (
		<Svg
			aria-hidden
			width={width}
			height={(width * VIEW_BOX.height) / VIEW_BOX.width}
			viewBox={`${VIEW_BOX.x} ${VIEW_BOX.y} ${VIEW_BOX.width} ${VIEW_BOX.height}`}
		>
			<Path d={BODY_PATH} fill={color} fillRule="evenodd" />
			<Path d={WHEELS_PATH} fill={color} fillRule="evenodd" />
			<Path d={KERB_PATH} fill="none" stroke={color} strokeWidth={40} strokeLinecap="round" />
		</Svg>
	);
}
