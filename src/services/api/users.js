/** @typedef {import("./schema").components["schemas"]} Schemas */

export function createUsersApi(http) {
	return {
		/** @returns {Promise<Schemas["UserResponse"][]>} */
		listUsers: () => http.get("/users"),
		/** @returns {Promise<Schemas["UserResponse"]>} */
		updateUser: (userId, request) => http.patch(`/users/${userId}`, request),
		/** @returns {Promise<Schemas["InviteResponse"][]>} */
		listInvites: () => http.get("/invites"),
		/** @returns {Promise<Schemas["InviteResponse"]>} */
		createInvite: (request) => http.post("/invites", request),
		/** @returns {Promise<Schemas["InviteResponse"]>} */
		resendInvite: (inviteId) => http.post(`/invites/${inviteId}/resend`),
		revokeInvite: (inviteId) => http.delete(`/invites/${inviteId}`),
	};
}
