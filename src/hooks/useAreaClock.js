import { useEffect, useMemo, useState } from "react";

import { getZonedClock } from "../domain/schedule";
import { useArea } from "./useArea";

const TICK_INTERVAL_MS = 60 * 1000;

/** Returns the `{date, time}` in the area's time zone, or in the phone's before the first sync. */
export function useAreaClock() {
	const timeZone = useArea()?.timezone;
	const [now, setNow] = useState(() => new Date());

	useEffect(() => {
		const timer = setInterval(() => setNow(new Date()), TICK_INTERVAL_MS);
		return () => clearInterval(timer);
	}, []);

	return useMemo(() => getZonedClock(timeZone, now), [timeZone, now]);
}
