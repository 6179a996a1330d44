import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

const JPEG_QUALITY = 0.8;

export const images = {
	/** The manipulator decodes HEIC and applies the EXIF orientation when it loads the image. */
	async resizePhoto(uri, maxSide) {
		const context = ImageManipulator.manipulate(uri);
		const renderedImages = [];
		try {
			const original = await context.renderAsync();
			renderedImages.push(original);
			const { width, height } = original;
			if (Math.max(width, height) > maxSide) {
				context.resize(width >= height ? { width: maxSide } : { height: maxSide });
				renderedImages.push(await context.renderAsync());
			}
			const output = renderedImages.at(-1);
			return (await output.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
		} finally {
			renderedImages.forEach((image) => image.release());
			context.release();
		}
	},

	/** `width` and `height` are in pixels; on iOS view-shot takes points and returns a bare path. */
	async captureView(viewRef, { width, height }) {
		const scale = Platform.OS === "ios" ? PixelRatio.get() : 1;
		const uri = await captureRef(viewRef, {
			format: "png",
			width: width / scale,
			height: height / scale,
		});
		return uri.startsWith("/") ? `file://${uri}` : uri;
	},
};
