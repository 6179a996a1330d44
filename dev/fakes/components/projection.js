const METRES_PER_DEGREE = 111_320;

/** An equirectangular projection that fits `region` into a view of `size`, as a map view does. */
export function createProjection(region, size) {
	const lngRatio = Math.cos((region.lat * Math.PI) / 180);
	const latScale = Math.min(size.height / region.latDelta, size.width / region.lngDelta / lngRatio);
	const lngScale = latScale * lngRatio;
	const toPoint = ({ lat, lng }) => ({
		x: size.width / 2 + (lng - region.lng) * lngScale,
		y: size.height / 2 - (lat - region.lat) * latScale,
	});

	return {
		size,
		pixelsPerMetre: latScale / METRES_PER_DEGREE,
		visibleRegion: { ...region, latDelta: size.height / latScale, lngDelta: size.width / lngScale },
		toPoint,
		toPosition: ({ x, y }) => ({
			lat: region.lat - (y - size.height / 2) / latScale,
			lng: region.lng + (x - size.width / 2) / lngScale,
		}),
		toPath: (positions) =>
			positions
				.map(toPoint)
				.map(({ x, y }, index) => `${index === 0 ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`)
				.join(""),
	};
}
