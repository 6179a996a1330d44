import { useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { StyleSheet, View } from "react-native";

import { mapColors } from "../../../src/theme/mapStyle";
import { FakeMarker, ProjectionContext, SvgLayer } from "./FakeMapOverlays";
import { FakeTownLayer } from "./FakeTownLayer";
import { createProjection } from "./projection";
import { useDragResponder } from "./useDragResponder";

// Jest has no layout pass.
const DEFAULT_SIZE = { width: 390, height: 500 };
const MIN_LAT_DELTA = 0.0003;
const MAX_LAT_DELTA = 60;
const IDLE_DELAY_MS = 150;

function moveRegion(region, size, { dx = 0, dy = 0, scale }) {
	const { visibleRegion, toPosition } = createProjection(region, size);
	const latDelta = Math.min(MAX_LAT_DELTA, Math.max(MIN_LAT_DELTA, visibleRegion.latDelta / scale));
	return {
		...toPosition({ x: size.width / 2 - dx, y: size.height / 2 - dy }),
		latDelta,
		lngDelta: (visibleRegion.lngDelta * latDelta) / visibleRegion.latDelta,
	};
}

export function FakeMapView({
	ref,
	style,
	initialRegion,
	isInteractive = true,
	userPosition,
	isDark,
	onPress,
	onRegionChange,
	accessibilityLabel,
	testID,
	children,
}) {
	const [firstRegion] = useState(initialRegion);
	const [region, setRegion] = useState(firstRegion);
	const [size, setSize] = useState(DEFAULT_SIZE);
	const [isDragging, setIsDragging] = useState(false);
	const projection = createProjection(region, size);
	const colors = mapColors[isDark ? "dark" : "light"];

	useImperativeHandle(ref, () => ({ animateToRegion: setRegion }), []);

	const notifyRegionChange = useEffectEvent(() => onRegionChange?.(projection.visibleRegion));
	const isInitialView = region === firstRegion && size === DEFAULT_SIZE;
	useEffect(() => {
		if (!isDragging && !isInitialView) {
			const timer = setTimeout(() => notifyRegionChange(), IDLE_DELAY_MS);
			return () => clearTimeout(timer);
		}
	}, [region, size, isDragging, isInitialView]);

	const move = (change) => setRegion((current) => moveRegion(current, size, change));
	const dragResponder = useDragResponder({
		onMove(change) {
			setIsDragging(true);
			move(change);
		},
		onEnd: () => setIsDragging(false),
		onTap: (point) => onPress?.(projection.toPosition(point)),
	});

	function updateSize({ nativeEvent: { layout } }) {
		if (layout.width > 0 && layout.height > 0) {
			setSize({ width: layout.width, height: layout.height });
		}
	}

	return (
		<View
			{...(isInteractive && dragResponder)}
			onWheel={(event) => isInteractive && move({ scale: Math.exp(-event.deltaY / 400) })}
			onLayout={updateSize}
			role="group"
			accessibilityLabel={accessibilityLabel}
			testID={testID}
			style={[styles.map, { backgroundColor: colors.land }, style]}
		>
			<ProjectionContext value={projection}>
				{size !== DEFAULT_SIZE && (
					<SvgLayer>
						<FakeTownLayer projection={projection} colors={colors} />
					</SvgLayer>
				)}
				{userPosition && (
					<FakeMarker position={userPosition}>
						<View testID="user-location" style={styles.userHalo}>
							<View style={styles.userDot} />
						</View>
					</FakeMarker>
				)}
				{children}
			</ProjectionContext>
		</View>
	);
}

const styles = StyleSheet.create({
	map: { overflow: "hidden", userSelect: "none" },
	userHalo: { padding: 10, borderRadius: 20, backgroundColor: "#1A6BFF30" },
	userDot: {
		width: 18,
		height: 18,
		borderRadius: 9,
		borderWidth: 3,
		borderColor: "#FFFFFF",
		backgroundColor: "#1A6BFF",
	},
});
