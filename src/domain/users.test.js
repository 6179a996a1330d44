import { countRemainingDays, getInviteState, listVacantRoles, searchUsers } from "./users";

const NOW = Date.parse("2027-01-10T12:00:00Z");

test("searchUsers ignores case and accents", () => {
	const users = [
		{ displayName: "Zoë Müller", email: "zm@example.com" },
		{ displayName: "Sam Okafor", email: "so@example.com" },
	];
	expect(searchUsers(users, "zoe mul")).toEqual([users[0]]);
});

test("getInviteState puts expiry before the delivery state", () => {
	const invite = { expiresAt: "2027-01-10T11:00:00Z", deliveryState: "sent" };
	expect(getInviteState(invite, NOW)).toBe("expired");
});

test.each([
	["2027-01-12T12:00:00Z", 2],
	["2027-01-10T13:00:00Z", 1],
	["2027-01-08T12:00:00Z", 0],
])("countRemainingDays until %s is %i", (dueAt, expected) => {
	expect(countRemainingDays({ dueAt }, NOW)).toBe(expected);
});

describe("listVacantRoles", () => {
	const TEAM_WITHOUT_APPROVER = [
		{ role: "agent", active: true },
		{ role: "operator", active: true },
	];

	test("lists a role whose only user is deactivated", () => {
		const users = [...TEAM_WITHOUT_APPROVER, { role: "approver", active: false }];
		expect(listVacantRoles(users, [])).toEqual(["approver"]);
	});

	test("omits a role with a pending invite", () => {
		const invite = { role: "approver", expiresAt: "2027-01-11T12:00:00Z", deliveryState: "sent" };
		expect(listVacantRoles(TEAM_WITHOUT_APPROVER, [invite], NOW)).toEqual([]);
	});

	test("lists a role whose invite has expired", () => {
		const invite = { role: "approver", expiresAt: "2027-01-09T12:00:00Z", deliveryState: "sent" };
		expect(listVacantRoles(TEAM_WITHOUT_APPROVER, [invite], NOW)).toEqual(["approver"]);
	});
});
