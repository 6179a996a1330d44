import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";

import { documents, gallery } from "./pickers";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
	...jest.requireActual("expo-image-picker"),
	launchImageLibraryAsync: jest.fn(),
}));

test("a video's duration is converted from milliseconds to seconds", async () => {
	launchImageLibraryAsync.mockResolvedValue({ assets: [{ type: "video", duration: 31500 }] });

	const [media] = await gallery.pickMedia({ allowsVideo: true });

	expect(media).toMatchObject({ kind: "video", durationSeconds: 31.5 });
});

test("a cancelled gallery returns no media", async () => {
	launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

	expect(await gallery.pickMedia({})).toEqual([]);
});

test("a cancelled document picker returns null", async () => {
	getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

	expect(await documents.pickDocument()).toBeNull();
});
