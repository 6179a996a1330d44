import { filterByText } from "./search";

/** Returns "Buenos Aires" for "America/Argentina/Buenos_Aires". */
export function getTimezoneCity(name) {
	return name.split("/").at(-1).replaceAll("_", " ");
}

/** Returns the time zones whose name, country or region contains `query`, `selectedName` first. */
export function searchTimezones(timezones, query, selectedName) {
	const matches = filterByText(timezones, query, ({ name, country, region }) => [
		name.replaceAll("_", " "),
		country,
		region,
	]);
	return [
		...matches.filter(({ name }) => name === selectedName),
		...matches.filter(({ name }) => name !== selectedName),
	];
}
