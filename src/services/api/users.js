export function createUsersApi() {
	return {};
}
