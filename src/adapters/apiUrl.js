const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** Validates EXPO_PUBLIC_API_URL and returns it without a trailing slash. */
function parseApiUrl(value, { isDevelopment }) {
	if (!/^https?:\/\//i.test(value ?? "") || !URL.canParse(value)) {
		throw new Error(`EXPO_PUBLIC_API_URL must be an http(s) URL; got ${JSON.stringify(value)}`);
	}
	const { protocol, hostname, origin, pathname } = new URL(value);
	if (protocol !== "https:" && !isDevelopment && !LOOPBACK_HOST_PATTERN.test(hostname)) {
		throw new Error(`EXPO_PUBLIC_API_URL must use https outside development; got "${value}"`);
	}
	return origin + pathname.replace(/\/+$/, "");
}

// CommonJS, because Node loads this module from metro.config.js.
module.exports = { parseApiUrl };
