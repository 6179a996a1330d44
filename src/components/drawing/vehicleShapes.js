/**
 * Top views on the 600 × 800 canvas, front at the top. Each shape has a part from
 * `outlinePartStyles` and SVG path data; shapes are painted in order.
 */

function createShape(part, pathData) {
	return { part, pathData, isMirrored: false };
}

/** `pathData` is the shape on the left side, which is repeated on the right. */
function createPair(part, pathData) {
	return { part, pathData, isMirrored: true };
}

function buildRectangle(x, y, width, height, radius) {
	const buildCorner = (dx, dy) => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
	const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
	return [
		`M${x + radius} ${y}`,
		`h${innerWidth}${buildCorner(1, 1)}`,
		`v${innerHeight}${buildCorner(-1, 1)}`,
		`h${-innerWidth}${buildCorner(-1, -1)}`,
		`v${-innerHeight}${buildCorner(1, -1)}Z`,
	].join("");
}

const CAR = [
	createPair("rubber", buildRectangle(152, 152, 30, 100, 10)),
	createPair("rubber", buildRectangle(152, 548, 30, 100, 10)),
	createPair("body", "M168 286L136 294Q128 297 129 306L130 316L168 306Z"),
	createShape(
		"body",
		"M300 65C366 65 408 78 422 118C432 146 435 190 435 240V600C435 650 431 684 420 704C406 728 362 735 300 735C238 735 194 728 180 704C169 684 165 650 165 600V240C165 190 168 146 178 118C192 78 234 65 300 65Z",
	),
	createPair("lamp", "M184 136C188 108 202 92 240 83L236 101C212 108 198 118 184 136Z"),
	createShape("seam", "M252 86Q300 79 348 86"),
	createPair("crease", "M246 108C232 144 226 186 226 226"),
	createPair("seam", "M188 142C184 180 186 220 192 252"),
	createShape("glass", "M192 252Q300 204 408 252L384 336Q300 316 216 336Z"),
	createPair("glass", "M182 284L205 350V432H182Z"),
	createPair("glass", "M182 444H205V540L182 590Z"),
	createPair("seam", "M165 276H180M165 438H182M165 572H182"),
	createShape("crease", buildRectangle(224, 352, 152, 182, 22)),
	createShape("glass", "M216 552Q300 566 384 552L400 624Q300 654 200 624Z"),
	createShape("seam", "M200 624L206 684Q300 712 394 684L400 624"),
	createPair("panel", "M183 684Q200 706 240 712L238 724Q194 718 183 684Z"),
];

const VAN = [
	createPair("rubber", buildRectangle(146, 128, 30, 96, 10)),
	createPair("rubber", buildRectangle(146, 556, 30, 96, 10)),
	createPair("body", "M160 208L124 210Q117 211 117 218V234L160 226Z"),
	createShape("panel", buildRectangle(172, 712, 256, 24, 8)),
	createShape(
		"body",
		"M300 64C364 64 408 70 424 96C436 116 442 150 442 196V704Q442 724 422 724H178Q158 724 158 704V196C158 150 164 116 176 96C192 70 236 64 300 64Z",
	),
	createPair("lamp", "M178 128C182 100 194 86 230 79L227 98C204 103 190 112 178 128Z"),
	createShape("seam", "M244 82Q300 76 356 82"),
	createPair("crease", "M244 102Q234 128 232 154"),
	createShape("glass", "M184 180Q300 140 416 180L398 256Q300 240 202 256Z"),
	createPair("glass", "M172 204L190 268V330H172Z"),
	createPair("seam", "M158 198H172M158 342H190M158 510H190M190 342V724"),
	createShape("crease", buildRectangle(212, 274, 176, 56, 14)),
	createPair("crease", "M228 362V672M276 362V672"),
	createShape("seam", "M190 696H410M300 696V724"),
	createPair("panel", buildRectangle(165, 676, 16, 38, 6)),
];

const MOTORBIKE = [
	createShape("rubber", buildRectangle(281, 66, 38, 170, 19)),
	createShape("rubber", buildRectangle(275, 560, 50, 174, 24)),
	createShape("body", "M272 128Q300 96 328 128V216H272Z"),
	createPair("panel", buildRectangle(254, 150, 12, 90, 6)),
	createPair("rubber", buildRectangle(200, 446, 50, 15, 7)),
	createPair("panel", buildRectangle(232, 530, 26, 150, 13)),
	createShape("panel", buildRectangle(226, 336, 148, 100, 20)),
	createPair("crease", "M228 364H250M228 386H250M228 408H256"),
	createShape("panel", "M242 436H358L344 560H256Z"),
	createPair("seam", "M226 262L208 224"),
	createPair("glass", buildRectangle(172, 200, 52, 26, 13)),
	createShape("panel", "M168 282L256 246H344L432 282L427 295L341 261H259L173 295Z"),
	createPair("rubber", "M154 283L204 262L213 284L163 305Q150 298 154 283Z"),
	createShape(
		"body",
		"M300 176C334 176 350 200 350 236L334 274H266L250 236C250 200 266 176 300 176Z",
	),
	createShape("lamp", "M274 196Q300 178 326 196L321 208H279Z"),
	createShape("glass", "M266 222Q300 208 334 222L324 256H276Z"),
	createShape(
		"body",
		"M300 280C346 280 360 316 358 356C356 394 338 418 328 440H272C262 418 244 394 242 356C240 316 254 280 300 280Z",
	),
	createShape("panel", buildRectangle(285, 308, 30, 30, 15)),
	createShape("body", "M256 520H344L334 652Q330 684 300 684Q270 684 266 652Z"),
	createShape(
		"panel",
		"M276 424Q300 414 324 424C332 460 348 486 346 524L330 614Q300 630 270 614L254 524C252 486 268 460 276 424Z",
	),
	createShape("seam", "M256 534Q300 552 344 534"),
	createShape("lamp", buildRectangle(282, 658, 36, 14, 7)),
];

const TRAILER = [
	createPair("panel", "M294 124L204 260H224L300 144Z"),
	createShape("panel", buildRectangle(291, 96, 18, 164, 4)),
	createShape("body", buildRectangle(284, 66, 32, 62, 16)),
	createShape("rubber", buildRectangle(316, 138, 14, 38, 7)),
	createPair("rubber", buildRectangle(136, 440, 30, 130, 12)),
	createPair("panel", buildRectangle(130, 462, 44, 86, 10)),
	createPair("lamp", buildRectangle(180, 714, 52, 22, 6)),
	createShape("body", buildRectangle(168, 252, 264, 472, 14)),
	createShape("panel", buildRectangle(186, 270, 228, 436, 6)),
	createPair("crease", "M232 274V702M277 274V702"),
	createPair("seam", "M168 408H186M168 566H186M168 700H186"),
];

const OTHER = [
	createPair("rubber", buildRectangle(150, 146, 30, 104, 10)),
	createPair("rubber", buildRectangle(150, 550, 30, 104, 10)),
	createShape(
		"body",
		"M232 66H368Q436 66 436 134V694Q436 734 396 734H204Q164 734 164 694V134Q164 66 232 66Z",
	),
	createPair("lamp", buildRectangle(196, 84, 50, 18, 9)),
	createPair("panel", buildRectangle(190, 702, 50, 16, 8)),
	createShape("crease", buildRectangle(200, 124, 200, 556, 24)),
	createShape("crease", "M166 290H434M166 514H434"),
	createShape("crease", "M272 222L300 190L328 222"),
];

export const VEHICLE_SHAPES = {
	car: CAR,
	van: VAN,
	motorbike: MOTORBIKE,
	trailer: TRAILER,
	other: OTHER,
};
