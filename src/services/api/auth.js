/** @typedef {import("./schema").components["schemas"]} Schemas */

export function createAuthApi(http) {
	return {
		logIn: (credentials) => http.post("/auth/login", credentials),
		refreshTokens: (refreshToken) => http.post("/auth/refresh", { refreshToken }),
		logOut: (refreshToken) => http.post("/auth/logout", { refreshToken }),
		acceptInvite: (request) => http.post("/auth/accept-invite", request),
		requestPasswordReset: (email) => http.post("/auth/forgot-password", { email }),
		resetPassword: (request) => http.post("/auth/reset-password", request),
		changePassword: (request) => http.post("/auth/change-password", request),
		/** @returns {Promise<Schemas["UserResponse"]>} */
		getCurrentUser: () => http.get("/me"),
		/** @returns {Promise<Schemas["UserResponse"]>} */
		updateCurrentUser: (changes) => http.patch("/me", changes),
	};
}
