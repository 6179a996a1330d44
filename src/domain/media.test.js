import { isVideoTooLong, listRelatedMedia } from "./media";

test.each([
	[30, false],
	[30.04, false],
	[31, true],
])("isVideoTooLong for a duration of %s seconds returns %s", (durationSeconds, expected) => {
	expect(isVideoTooLong({ kind: "video", durationSeconds })).toBe(expected);
});

describe("listRelatedMedia", () => {
	const photo = { kind: "photo", purpose: "inspection" };
	const video = { kind: "video", purpose: "inspection" };
	const drawing = { kind: "drawing", purpose: "inspection" };
	const report = { media: [{ kind: "photo", purpose: "citizen" }, photo, drawing, video] };

	test("returns the photos and videos with the same purpose", () => {
		expect(listRelatedMedia(report, video)).toEqual([photo, video]);
	});

	test("returns the photo of a notice without those of other notices", () => {
		const media = ["replaced", "current"].map((id) => ({ id, kind: "photo", purpose: "notice" }));

		expect(listRelatedMedia({ media }, media[1])).toEqual([media[1]]);
	});

	test("returns a drawing alone", () => {
		expect(listRelatedMedia(report, drawing)).toEqual([drawing]);
	});
});
