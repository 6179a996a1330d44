import { createClusterIndex, expandCluster, listMarkers, MAX_MARKER_COUNT } from "./clusters";

const REGION = { lat: 52.5, lng: -1.9, latDelta: 0.05, lngDelta: 0.05 };

function createReportGrid(sideCount, step) {
	return Array.from({ length: sideCount ** 2 }, (_, index) => ({
		id: String(index),
		lat: REGION.lat + (Math.floor(index / sideCount) - sideCount / 2) * step,
		lng: REGION.lng + ((index % sideCount) - sideCount / 2) * step,
	}));
}

function expandOnlyCluster(reports) {
	const index = createClusterIndex(reports);
	return { index, ...expandCluster(index, listMarkers(index, REGION)[0], REGION) };
}

test.each([0.1, 0.05, 0.01, 0.002])("lngDelta %s gives at most MAX_MARKER_COUNT", (lngDelta) => {
	const index = createClusterIndex(createReportGrid(100, 0.0004));

	const markers = listMarkers(index, { ...REGION, latDelta: lngDelta * 3, lngDelta });

	expect(markers.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
});

test("the markers account for every report in the region", () => {
	const markers = listMarkers(createClusterIndex(createReportGrid(100, 0.0004)), REGION);

	expect(markers.reduce((total, { count = 1 }) => total + count, 0)).toBe(10000);
});

test("a cluster splits in the region that it expands to", () => {
	const { index, region } = expandOnlyCluster(createReportGrid(2, 0.0004));

	expect(listMarkers(index, region).length).toBeGreaterThan(1);
});

test("a cluster of reports at one position expands to those reports", () => {
	expect(expandOnlyCluster(createReportGrid(2, 0)).reports).toHaveLength(4);
});
