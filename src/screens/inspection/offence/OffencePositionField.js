import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/feedback/Callout";
import { Field } from "../../../components/forms/Field";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/layout/Row";
import { LiveText } from "../../../components/LiveText";
import { GpsFailureCallout } from "../../../components/maps/LocationCallouts";
import { PositionPicker } from "../../../components/maps/PositionPicker";
import { computeDistanceMetres } from "../../../domain/geo";
import { isOnSite } from "../../../domain/offence";
import { useGpsFix } from "../../../hooks/location/useGpsFix";
import { formatCoordinates, formatDistance } from "../../../messages/format";

const FALLBACK_MESSAGE = "The pin starts at the report's position.";

function PositionMap({ position, onChange }) {
	return (
		<>
			<PositionPicker position={position} onChange={onChange} />
			<AppText variant="secondary" color="textSecondary">
				{formatCoordinates(position)} · Tap the map to move the pin
			</AppText>
		</>
	);
}

/** Explains why the map is shown in place of the GPS position. */
function FallbackCallout({ fix, report, onChange }) {
	if (!fix.position) return <GpsFailureCallout fix={fix} message={FALLBACK_MESSAGE} />;
	const distance = formatDistance(computeDistanceMetres(fix.position, report));
	return (
		<Callout
			tone="warning"
			title={`You are ${distance} from the vehicle`}
			message={FALLBACK_MESSAGE}
			action={{ label: "Use my position anyway", onPress: () => onChange(fix.position) }}
		/>
	);
}

function GpsSummary({ position, onAdjust }) {
	return (
		<Row gap="md" wraps>
			<IconTile icon="locate" tone={position ? "success" : "neutral"} />
			<View style={styles.summary}>
				<LiveText text={position ? "GPS position" : "Finding your position…"} variant="rowTitle" />
				<AppText variant="secondary" color="textSecondary">
					{position ? formatCoordinates(position) : "Using the report's for now"}
				</AppText>
			</View>
			<Button
				label="Adjust"
				aria-label="Adjust on the map"
				variant="secondary"
				isCompact
				onPress={onAdjust}
			/>
		</Row>
	);
}

function GpsPosition({ report, value, onChange, onFix }) {
	const fix = useGpsFix();
	const [isMapOpen, setIsMapOpen] = useState(false);
	const onSitePosition = fix.position && isOnSite(fix.position, report) ? fix.position : null;
	const hasFailed = fix.status !== "locating" && !onSitePosition;
	// A late fix must not close a map that the user is working on.
	if (hasFailed && !isMapOpen) setIsMapOpen(true);

	const applyFix = useEffectEvent((position) => value === null && onFix(position));
	useEffect(() => {
		if (onSitePosition) applyFix(onSitePosition);
	}, [onSitePosition]);

	if (!isMapOpen) return <GpsSummary position={value} onAdjust={() => setIsMapOpen(true)} />;
	return (
		<>
			{hasFailed && <FallbackCallout fix={fix} report={report} onChange={onChange} />}
			<PositionMap position={value ?? { lat: report.lat, lng: report.lng }} onChange={onChange} />
		</>
	);
}

/**
 * While `value` is null, a GPS fix near the report goes to `onFix`. Without one the map is shown,
 * at the report's position. A `value` that the form opened with is only changed on the map.
 */
export function OffencePositionField({ report, value, onChange, onFix, ...fieldProps }) {
	const [usesGps] = useState(value === null);
	return (
		<Field {...fieldProps}>
			{usesGps ? (
				<GpsPosition report={report} value={value} onChange={onChange} onFix={onFix} />
			) : (
				<PositionMap position={value} onChange={onChange} />
			)}
		</Field>
	);
}

const styles = StyleSheet.create({
	summary: { flex: 1, minWidth: 110 },
});
