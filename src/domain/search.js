// Matches `normalize_search_text` in the database, so the phone and the archive find the same cases.
const IGNORED_CHARACTERS = /[\s.,/'\u00B7\u0300-\u036F\u2010-\u2015\u2019-]/g;
// No query contains it, so no match spans two fields.
const FIELD_SEPARATOR = "\u0000";

const searchTextByReport = new WeakMap();

/** Returns `text` in upper case, without accents and separators. */
export function normalizeSearchText(text) {
	return text.normalize("NFKD").toUpperCase().replace(IGNORED_CHARACTERS, "");
}

/** Returns the items of which one of `listTexts(item)` contains `query`. */
export function filterByText(items, query, listTexts) {
	const text = normalizeSearchText(query);
	return items.filter((item) =>
		normalizeSearchText(listTexts(item).join(FIELD_SEPARATOR)).includes(text),
	);
}

function getSearchText(report) {
	if (!searchTextByReport.has(report)) {
		const { referenceNumber, address, sheet } = report;
		const fields = [referenceNumber, address, sheet?.plate, sheet?.vin, sheet?.notes];
		searchTextByReport.set(report, normalizeSearchText(fields.join(FIELD_SEPARATOR)));
	}
	return searchTextByReport.get(report);
}

/** Returns the reports whose reference, address, plate, VIN or notes contain `query`. */
export function searchReports(reports, query) {
	const text = normalizeSearchText(query);
	return text ? reports.filter((report) => getSearchText(report).includes(text)) : reports;
}
