// A 1 × 1 white PNG.
const PNG_BASE64 =
	"iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4//8/AAX+Av4N70a4AAAAAElFTkSuQmCC";

/** Saves the first drawing of `report` through the API, as `user`. */
async function saveDrawingAs(user, report, strokes) {
	const body = new FormData();
	body.append("reportId", report.id);
	body.append("kind", "drawing");
	const file = new Blob([Buffer.from(PNG_BASE64, "base64")], { type: "image/png" });
	body.append("file", file, "drawing.png");
	const { id } = await user.post("/media", body);
	const drawing = { vehicleType: "car", strokes, imageId: id, version: 0 };
	return user.put(`/reports/${report.id}/drawing`, drawing);
}

module.exports = { saveDrawingAs };
