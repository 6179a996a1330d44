import { getNoticeState, isDueForRecheck } from "./notice";

const EXPIRES_AT = "2027-01-12T10:00:00Z";
const BEFORE_EXPIRY = new Date("2027-01-12T09:59:59Z");
const AFTER_EXPIRY = new Date("2027-01-13T10:00:00Z");

function createReport(fields) {
	return { status: "inspected", notice: { expiresAt: EXPIRES_AT }, reinspection: null, ...fields };
}

describe("getNoticeState", () => {
	test("is none without a notice", () => {
		expect(getNoticeState(createReport({ notice: null }), AFTER_EXPIRY)).toBe("none");
	});

	test("is running before expiresAt", () => {
		expect(getNoticeState(createReport(), BEFORE_EXPIRY)).toBe("running");
	});

	test("is expired from expiresAt on", () => {
		expect(getNoticeState(createReport(), new Date(EXPIRES_AT))).toBe("expired");
	});

	test("is rechecked after a recheck that follows the expiry", () => {
		const report = createReport({ reinspection: { observedAt: AFTER_EXPIRY.toISOString() } });

		expect(getNoticeState(report, AFTER_EXPIRY)).toBe("rechecked");
	});

	test("ignores a recheck made while the notice was running", () => {
		const report = createReport({ reinspection: { observedAt: BEFORE_EXPIRY.toISOString() } });

		expect(getNoticeState(report, AFTER_EXPIRY)).toBe("expired");
	});
});

describe("isDueForRecheck", () => {
	test.each([
		["new", true],
		["inspected", true],
		["submitted", true],
		["approved", false],
		["closed_invalid", false],
	])("for an expired notice on a report that is %s returns %s", (status, expected) => {
		expect(isDueForRecheck(createReport({ status }), AFTER_EXPIRY)).toBe(expected);
	});

	test("is false while the notice is running", () => {
		expect(isDueForRecheck(createReport(), BEFORE_EXPIRY)).toBe(false);
	});
});
