import { ImageManipulator } from "expo-image-manipulator";
import { PixelRatio } from "react-native";
import { captureRef } from "react-native-view-shot";

import { images } from "./images";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(async () => "/tmp/view.png") }));
jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: "jpeg" },
}));

function stubSourceImage(size) {
	const saveAsync = async ({ format }) => ({ uri: `file:///output.${format}` });
	const context = {
		renderAsync: async () => ({ ...size, saveAsync, release() {} }),
		resize: jest.fn(),
		release() {},
	};
	ImageManipulator.manipulate.mockReturnValue(context);
	return context;
}

test.each([
	[{ width: 4032, height: 3024 }, [[{ width: 1600 }]]],
	[{ width: 3024, height: 4032 }, [[{ height: 1600 }]]],
	[{ width: 800, height: 600 }, []],
])("resizePhoto limits only the longer side of %p", async (size, expectedCalls) => {
	const context = stubSourceImage(size);

	await images.resizePhoto("file:///photo.jpg", 1600);

	expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test("resizePhoto converts a small HEIC photo to JPEG", async () => {
	stubSourceImage({ width: 800, height: 600 });

	expect(await images.resizePhoto("file:///photo.heic", 1600)).toBe("file:///output.jpeg");
});

test("captureView returns a file URI for the path that iOS gives", async () => {
	expect(await images.captureView({}, { width: 900, height: 1200 })).toBe("file:///tmp/view.png");
});

test("captureView converts pixels to points on iOS", async () => {
	jest.spyOn(PixelRatio, "get").mockReturnValue(3);

	await images.captureView({}, { width: 900, height: 1200 });

	expect(captureRef.mock.lastCall[1]).toMatchObject({ width: 300, height: 400 });
});
