import isEqual from "fast-deep-equal";
import { useEffect, useRef, useState } from "react";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { LocationDeniedSheet } from "../../components/maps/LocationDeniedSheet";
import { optimizeStopOrder } from "../../domain/stopOrder";
import { useLocateAction } from "../../hooks/location/useLocateAction";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { formatDistance } from "../../messages/format";

// Distances are shown to the nearest 10 m.
const MIN_SAVED_METRES = 10;

const listIds = (reports) => reports.map(({ id }) => id);

/** Orders `stops` from the phone's position and says what that saved, until the order changes. */
export function ShortestOrderButton({ stops, onReorder }) {
	const reports = stops.map(({ report }) => report).filter(Boolean);
	const [result, setResult] = useState(null);
	useAnnouncement(result?.message);

	function reorderFrom(position) {
		const { stops: orderedReports, savedMetres } = optimizeStopOrder(position, reports);
		if (savedMetres < MIN_SAVED_METRES) {
			setResult({ reportIds: listIds(reports), message: "No shorter order found from here." });
			return;
		}
		const message = `${formatDistance(savedMetres)} shorter in a straight line from here.`;
		setResult({ reportIds: listIds(orderedReports), message });
		onReorder(listIds(orderedReports));
	}

	// A GPS fix can take seconds, during which the stops can change.
	const reorderRef = useRef(reorderFrom);
	useEffect(() => {
		reorderRef.current = reorderFrom;
	});
	const location = useLocateAction((position) => reorderRef.current(position));

	if (reports.length < 2) return null;
	return (
		<>
			{isEqual(result?.reportIds, listIds(reports)) && (
				<AppText role="alert" variant="secondaryStrong" color="success" isCentered>
					{result.message}
				</AppText>
			)}
			<Button
				label="Shortest order"
				icon="flash"
				variant="secondary"
				isCompact
				isLoading={location.isLocating}
				onPress={location.locate}
			/>
			{location.isDenied && (
				<LocationDeniedSheet
					alternative="You can still drag the stops into order."
					onClose={location.dismissDenial}
				/>
			)}
		</>
	);
}
