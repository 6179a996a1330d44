import { useEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedProps, useSharedValue } from "react-native-reanimated";
import { Path } from "react-native-svg";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

import { CanvasSvg } from "../../components/drawing/CanvasSvg";
import { getStrokeProps } from "../../components/drawing/StrokePath";
import {
	appendPoint,
	buildPathData,
	countRemainingPoints,
	normalizePoint,
} from "../../domain/drawing";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/**
 * A transparent layer that draws the active stroke on the UI thread and calls `onStroke(points)`
 * when the finger lifts. `brush` is `{color, width}`; `strokes` are those shown beneath it.
 */
export function StrokeInput({ size, brush, strokes, isDisabled, onStroke }) {
	const points = useSharedValue([]);
	const isTouching = useSharedValue(false);
	const maxPointCount = countRemainingPoints(strokes);

	const gesture = useMemo(
		() =>
			Gesture.Pan()
				.withTestId("stroke")
				.enabled(!isDisabled && maxPointCount > 0)
				.minDistance(0)
				.maxPointers(1)
				// A tap begins and is finalised without ever activating.
				.onBegin((event) => {
					isTouching.set(true);
					points.set([normalizePoint(event, size)]);
				})
				.onUpdate((event) => {
					points.set(appendPoint(points.get(), normalizePoint(event, size), maxPointCount));
				})
				.onFinalize(() => {
					if (!isTouching.get()) return;
					isTouching.set(false);
					scheduleOnRN(onStroke, points.get());
				}),
		[isDisabled, isTouching, maxPointCount, onStroke, points, size],
	);

	// A finished stroke stays on this layer until it has rendered beneath, so that it never flickers.
	useEffect(() => {
		scheduleOnUI(() => {
			if (!isTouching.get()) points.set([]);
		});
	}, [isTouching, points, strokes]);

	const animatedProps = useAnimatedProps(() => ({ d: buildPathData(points.get()) }));

	return (
		<GestureDetector gesture={gesture}>
			<View collapsable={false} style={StyleSheet.absoluteFill}>
				<CanvasSvg>
					<AnimatedPath animatedProps={animatedProps} {...getStrokeProps(brush)} />
				</CanvasSvg>
			</View>
		</GestureDetector>
	);
}
