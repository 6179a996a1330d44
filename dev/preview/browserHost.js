import { Asset } from "expo-asset";
import { randomUUID } from "expo-crypto";

import { images } from "../../src/adapters/images";
import { VideoPlayer } from "../../src/adapters/VideoPlayer";
import { SAMPLE_PHOTO_FIELDS, SAMPLE_VIDEO_FIELDS } from "../fakes/sampleMedia";

const PHOTO_MODULES = [
	require("../fakes/photos/vehicle-1.jpg"),
	require("../fakes/photos/vehicle-2.jpg"),
	require("../fakes/photos/vehicle-3.jpg"),
];
const VIDEO_MODULE = require("../fakes/photos/walkaround.mp4");

const getAssetUri = (module) => new URL(Asset.fromModule(module).uri, location.href).href;

function pickDocument() {
	return new Promise((resolve) => {
		const input = Object.assign(document.createElement("input"), { type: "file" });
		input.oncancel = () => resolve(null);
		input.onchange = () => {
			const [file] = input.files;
			const uri = URL.createObjectURL(file);
			resolve({ uri, name: file.name, mimeType: file.type, size: file.size });
		};
		input.click();
	});
}

export const browserHost = {
	photos: PHOTO_MODULES.map((module) => ({ ...SAMPLE_PHOTO_FIELDS, uri: getAssetUri(module) })),
	video: { ...SAMPLE_VIDEO_FIELDS, uri: getAssetUri(VIDEO_MODULE) },
	images,
	VideoPlayer,
	createId: randomUUID,
	readUri: async (uri) => (await fetch(uri)).blob(),
	createBlobUri: (blob) => URL.createObjectURL(blob),
	pickDocument,
	saveFile(uri, { title = "" } = {}) {
		Object.assign(document.createElement("a"), { href: uri, download: title }).click();
	},
};
