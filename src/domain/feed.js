const KEY_FIELD_NAMES = ["publicFeedKey", "pushApiKey"];

/** Returns "unconfigured", "waiting", "working" or "failing". An error counts until a later success. */
export function getFeedHealth({ protocol, lastError, lastSuccessAt }) {
	if (!protocol) return "unconfigured";
	const successTime = lastSuccessAt ? Date.parse(lastSuccessAt) : -Infinity;
	if (lastError && Date.parse(lastError.at) > successTime) return "failing";
	return lastSuccessAt ? "working" : "waiting";
}

/** In the form, a key is "" to keep the stored one and null to remove it. */
export function createFeedFormValues(feed) {
	return {
		protocol: feed.protocol ?? "fixmystreet",
		baseUrl: feed.baseUrl ?? "",
		serviceCodes: feed.serviceCodes.join(", "),
		jurisdictionId: feed.jurisdictionId ?? "",
		publicFeedKey: "",
		pushApiKey: "",
	};
}

export function createFeedRequest(values) {
	const changedKeys = KEY_FIELD_NAMES.map((name) => [name, values[name]?.trim() ?? null]).filter(
		([, key]) => key !== "",
	);
	return {
		protocol: values.protocol,
		baseUrl: values.baseUrl.trim() || null,
		serviceCodes: values.serviceCodes
			.split(/[,;]/)
			.map((code) => code.trim())
			.filter(Boolean),
		jurisdictionId: values.jurisdictionId.trim() || null,
		...Object.fromEntries(changedKeys),
	};
}
