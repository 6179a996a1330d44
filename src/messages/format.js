import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";

/** Returns "1 photo" or "3 photos". */
export function formatCount(count, singular, plural = `${singular}s`) {
	return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts) {
	return parts.filter(Boolean).join(" · ");
}

export function joinLines(...lines) {
	return lines.filter(Boolean).join("\n");
}

/** Returns "Today" or "6 days". */
export function formatAge(instant) {
	const dayCount = differenceInCalendarDays(new Date(), new Date(instant));
	return dayCount <= 0 ? "Today" : formatCount(dayCount, "day");
}

export function formatDistance(metres) {
	const roundedMetres = Math.round(metres / 10) * 10;
	if (roundedMetres < 1000) return `${roundedMetres} m`;
	return `${(metres / 1000).toFixed(metres < 10000 ? 1 : 0)} km`;
}

export function formatCoordinates({ lat, lng }) {
	return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Returns "Tue 12 Jan", with the year when it is not this one. */
export function formatDate(instant) {
	const date = new Date(instant);
	return format(date, isThisYear(date) ? "EEE d MMM" : "EEE d MMM yyyy");
}

export function formatTime(instant) {
	return format(new Date(instant), "HH:mm");
}

export function formatDateTime(instant) {
	return `${formatDate(instant)}, ${formatTime(instant)}`;
}
