/** @typedef {import("./schema").components["schemas"]} Schemas */
/** @typedef {Promise<Schemas["TokenResponse"]>} TokenPromise */

export function createAuthApi(http) {
	return {
		/** @returns {TokenPromise} */
		logIn: (credentials) => http.post("/auth/login", credentials),
		/** @returns {TokenPromise} */
		refreshTokens: (refreshToken) => http.post("/auth/refresh", { refreshToken }),
		logOut: (refreshToken) => http.post("/auth/logout", { refreshToken }),
		/** @returns {TokenPromise} */
		acceptInvite: (request) => http.post("/auth/accept-invite", request),
		requestPasswordReset: (email) => http.post("/auth/forgot-password", { email }),
		/** @returns {TokenPromise} */
		resetPassword: (request) => http.post("/auth/reset-password", request),
		/** @returns {TokenPromise} */
		changePassword: (request) => http.post("/auth/change-password", request),
		/** @returns {Promise<Schemas["UserResponse"]>} */
		getCurrentUser: () => http.get("/me"),
		/** @returns {Promise<Schemas["UserResponse"]>} */
		updateCurrentUser: (changes) => http.patch("/me", changes),
	};
}
