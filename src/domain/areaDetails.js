const DEFAULT_NOTICE_PERIOD_DAYS = 7;
export const MAX_NOTICE_PERIOD_DAYS = 365;

/** Without `area`, returns the values of a new one, in the phone's time zone. */
export function createAreaFormValues(area) {
	return {
		name: area?.name ?? "",
		timezone: area?.timezone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
		noticePeriodDays: String(area?.noticePeriodDays ?? DEFAULT_NOTICE_PERIOD_DAYS),
	};
}

export function createAreaRequest({ name, timezone, noticePeriodDays }) {
	return {
		name: name.trim(),
		timezone,
		noticePeriodDays: Number(noticePeriodDays),
	};
}

export function isValidNoticePeriod(text) {
	return /^\d+$/.test(text.trim()) && Number(text) <= MAX_NOTICE_PERIOD_DAYS;
}
