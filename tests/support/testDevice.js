import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { createFakeDevice, TABLE_NAMES } from "../../dev/fakes/device/createFakeDevice";
import { createMemoryTable } from "../../dev/fakes/device/createMemoryTable";
import { SAMPLE_PHOTO_FIELDS, SAMPLE_VIDEO_FIELDS } from "../../dev/fakes/sampleMedia";

const PNG_URI =
	"data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4//8/AAX+Av4N70a4AAAAAElFTkSuQmCC";

const getSampleUri = (name) =>
	pathToFileURL(path.join(__dirname, "../../dev/fakes/photos", name)).href;

export const nodeHost = {
	photos: [1, 2, 3].map((number) => ({
		...SAMPLE_PHOTO_FIELDS,
		uri: getSampleUri(`vehicle-${number}.jpg`),
	})),
	video: { ...SAMPLE_VIDEO_FIELDS, uri: getSampleUri("walkaround.mp4") },
	images: { resizePhoto: async (uri) => uri, captureView: async () => PNG_URI },
	createId: randomUUID,
	async readUri(uri) {
		return uri.startsWith("file:")
			? new Blob([await readFile(fileURLToPath(uri))])
			: (await fetch(uri)).blob();
	},
};

const devices = [];

export function createTestDevice({ apiUrl = process.env.API_URL } = {}) {
	const tables = Object.fromEntries(TABLE_NAMES.map((name) => [name, createMemoryTable()]));
	const device = createFakeDevice({ apiUrl, tables, host: nodeHost });
	devices.push(device);
	return device;
}

export function terminateDevices() {
	devices.splice(0).forEach((device) => device.terminateApp());
}
