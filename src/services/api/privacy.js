export function createPrivacyApi() {
	return {};
}
