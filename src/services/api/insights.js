export function createInsightsApi() {
	return {};
}
