import { render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";
import { Platform } from "react-native";

import { camera } from "./camera";

const { Viewfinder } = camera;

async function recordVideo(uri) {
	const recordAsync = jest.spyOn(CameraView.prototype, "recordAsync").mockResolvedValue({ uri });
	const ref = createRef();
	render(<Viewfinder ref={ref} mode="video" />);
	const video = await ref.current.recordVideo({ maxDurationSeconds: 30 });
	return { video, options: recordAsync.mock.lastCall[0] };
}

afterEach(() => jest.restoreAllMocks());

test.each([
	["ios", "replaces", false],
	["android", "keeps", true],
])("on %s a change of mode %s the camera view", (platform, description, isSameView) => {
	jest.replaceProperty(Platform, "OS", platform);
	const getCameraView = () => screen.UNSAFE_getByType(CameraView).instance;
	render(<Viewfinder mode="photo" />);
	const photoView = getCameraView();

	screen.rerender(<Viewfinder mode="video" />);

	expect(getCameraView() === photoView).toBe(isSameView);
});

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
