import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
	clamp,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

function clampOffset(offset, side, scale) {
	"worklet";
	const maxOffset = (side * (scale - 1)) / 2;
	return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch or double-tap to zoom. It pans only while `isZoomed`, so that a swipe turns the page. */
export function ZoomableImage({ uri, label, size, isZoomed, onZoomChange }) {
	const { width, height } = size;
	const scale = useSharedValue(1);
	const offsetX = useSharedValue(0);
	const offsetY = useSharedValue(0);

	const pinch = Gesture.Pinch()
		.onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
		.onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
	const pan = Gesture.Pan()
		.enabled(isZoomed)
		.onChange(({ changeX, changeY }) => {
			offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
			offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
		});
	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.maxDistance(20)
		.onEnd(({ x, y }) => {
			const nextScale = isZoomed ? 1 : DOUBLE_TAP_SCALE;
			scale.set(withTiming(nextScale));
			offsetX.set(withTiming((width / 2 - x) * (nextScale - 1)));
			offsetY.set(withTiming((height / 2 - y) * (nextScale - 1)));
			scheduleOnRN(onZoomChange, !isZoomed);
		});

	const zoomStyle = useAnimatedStyle(() => ({
		transform: [
			{ translateX: clampOffset(offsetX.get(), width, scale.get()) },
			{ translateY: clampOffset(offsetY.get(), height, scale.get()) },
			{ scale: scale.get() },
		],
	}));

	return (
		<GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
			<View collapsable={false} style={[styles.frame, size]}>
				<Animated.View style={[size, zoomStyle]}>
					<Image
						source={{ uri }}
						accessible
						accessibilityLabel={label}
						contentFit="contain"
						allowDownscaling={false}
						cachePolicy="memory"
						style={size}
					/>
				</Animated.View>
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	frame: { overflow: "hidden" },
});
