import { render } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";

import { camera } from "./camera";

const { Viewfinder } = camera;

async function recordVideo(uri) {
	const recordAsync = jest.spyOn(CameraView.prototype, "recordAsync").mockResolvedValue({ uri });
	const ref = createRef();
	render(<Viewfinder ref={ref} mode="video" />);
	const video = await ref.current.recordVideo({ maxDurationSeconds: 30 });
	return { video, options: recordAsync.mock.lastCall[0] };
}

test("recordVideo limits the duration in seconds", async () => {
	const { options } = await recordVideo("file:///video.mp4");

	expect(options.maxDuration).toBe(30);
});

test.each([
	["file:///video.mov", "video/quicktime"],
	["file:///video.mp4", "video/mp4"],
])("the recording %s has type %s", async (uri, mimeType) => {
	const { video } = await recordVideo(uri);

	expect(video).toEqual({ uri, mimeType });
});
