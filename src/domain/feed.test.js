import { createFeedFormValues, createFeedRequest, getFeedHealth } from "./feed";

const ERROR = { at: "2027-01-10T10:00:00Z" };
const FORM_VALUES = createFeedFormValues({ protocol: "georeport", serviceCodes: [] });

test.each([
	["unconfigured", { protocol: null }],
	["waiting", {}],
	["failing", { lastError: ERROR }],
	["failing", { lastError: ERROR, lastSuccessAt: "2027-01-10T09:59:59Z" }],
	["working", { lastError: ERROR, lastSuccessAt: "2027-01-10T10:00:00.500000Z" }],
])("getFeedHealth returns %s for %j", (expected, fields) => {
	expect(getFeedHealth({ protocol: "markaspot", ...fields })).toBe(expected);
});

describe("createFeedRequest", () => {
	test("omits a blank key, so that the stored one is kept", () => {
		const request = createFeedRequest({ ...FORM_VALUES, publicFeedKey: " " });
		expect(request).not.toHaveProperty("publicFeedKey");
	});

	test("sends null for a removed key", () => {
		expect(createFeedRequest({ ...FORM_VALUES, publicFeedKey: null }).publicFeedKey).toBeNull();
	});

	test("splits service codes without splitting a code that has a space", () => {
		const request = createFeedRequest({ ...FORM_VALUES, serviceCodes: "Abandoned vehicles, 12;" });
		expect(request.serviceCodes).toEqual(["Abandoned vehicles", "12"]);
	});
});
