import { View } from "react-native";

export function FakeVideoPlayer({ uri, style }) {
	return <View testID="video-player" accessibilityValue={{ text: uri }} style={style} />;
}
