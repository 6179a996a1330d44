/** Either limit may be undefined. */
export function clampDate(date, minimumDate, maximumDate) {
	if (minimumDate && date < minimumDate) return minimumDate;
	if (maximumDate && date > maximumDate) return maximumDate;
	return date;
}
