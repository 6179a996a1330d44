export function createFeedApi() {
	return {};
}
