import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { Image, StyleSheet, View } from "react-native";

export function createFakeViewfinder({ getCurrentPhoto, getNextPhoto, video }) {
	return function FakeViewfinder({ ref, mode, isTorchOn, onReady, style }) {
		const [photo, setPhoto] = useState(getCurrentPhoto);
		const finishRecording = useRef(null);
		const notifyReady = useEffectEvent(() => onReady?.());

		useEffect(() => {
			notifyReady();
			return () => finishRecording.current?.();
		}, [mode]);

		useImperativeHandle(ref, () => ({
			async takePhoto() {
				const { uri, width, height } = getNextPhoto();
				setPhoto(getCurrentPhoto());
				return { uri, width, height };
			},
			async recordVideo({ maxDurationSeconds }) {
				if (mode !== "video") {
					throw new Error(`recordVideo requires mode "video"; mode is "${mode}"`);
				}
				let timer;
				await new Promise((resolve) => {
					finishRecording.current = resolve;
					timer = setTimeout(resolve, maxDurationSeconds * 1000);
				});
				clearTimeout(timer);
				return { uri: video.uri, mimeType: video.mimeType };
			},
			stopRecording: () => finishRecording.current?.(),
		}));

		return (
			<View testID="viewfinder" style={style}>
				<Image source={{ uri: photo.uri }} resizeMode="cover" style={styles.image} />
				{isTorchOn && <View testID="torch" style={[StyleSheet.absoluteFill, styles.torch]} />}
			</View>
		);
	};
}

const styles = StyleSheet.create({
	image: { width: "100%", height: "100%" },
	torch: { backgroundColor: "#FFFFFF30" },
});
