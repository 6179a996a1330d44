import { createAreaApi } from "./area";
import { createAuthApi } from "./auth";
import { createFeedApi } from "./feed";
import { createHttpClient } from "./httpClient";
import { createInsightsApi } from "./insights";
import { createInspectionsApi } from "./inspections";
import { createMediaApi } from "./media";
import { createOperationsApi } from "./operations";
import { createPrivacyApi } from "./privacy";
import { createReportsApi } from "./reports";
import { createUsersApi } from "./users";

/** In the resource modules, a `key` parameter is the request's Idempotency-Key. */
export function createApi(clientOptions) {
	const http = createHttpClient(clientOptions);
	return {
		auth: createAuthApi(http),
		users: createUsersApi(http),
		area: createAreaApi(http),
		reports: createReportsApi(http),
		media: createMediaApi(http),
		inspections: createInspectionsApi(http),
		operations: createOperationsApi(http),
		feed: createFeedApi(http),
		privacy: createPrivacyApi(http),
		insights: createInsightsApi(http),
	};
}
