import { useVideoPlayer, VideoView } from "expo-video";

export function VideoPlayer({ uri, style }) {
	const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());
	return <VideoView player={player} nativeControls contentFit="contain" style={style} />;
}
