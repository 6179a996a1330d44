import openApi from "../../server/openapi.json";
import { describeEvent } from "./history";

const INSTANT = "2027-01-12T12:00:00Z";
const DETAILS = {
	kind: "photo",
	reasonCode: "other",
	referenceNumber: "2027-0007",
	date: "2027-01-12",
	placedAt: INSTANT,
	expiresAt: INSTANT,
	observedAt: INSTANT,
	occurredAt: INSTANT,
};

function describeAgentEvent(type, fields) {
	return describeEvent({ type, actorRole: "agent", diff: {}, details: DETAILS, ...fields });
}

test.each(openApi.components.schemas.EventType.enum)("%s has its own plain sentence", (type) => {
	const { sentence, facts } = describeAgentEvent(type);

	expect([sentence, ...facts].join(" ")).not.toMatch(/updated the report|undefined|null|_/);
});

test("one changed field is part of the sentence", () => {
	const diff = { make: { from: "Ford", to: "Opel" } };

	expect(describeAgentEvent("sheet_saved", { diff }).sentence).toBe(
		"An agent changed Make from Ford to Opel",
	);
});

test("several changed fields are listed with their labels", () => {
	const diff = { condition: { from: "intact", to: "wreck" }, colour: { from: "Red", to: "" } };

	expect(describeAgentEvent("sheet_saved", { diff }).facts).toEqual([
		"Colour: cleared (was Red)",
		"Condition: Wreck (was Intact)",
	]);
});

test("a note is quoted", () => {
	const details = { note: "The plate is unreadable" };

	expect(describeAgentEvent("rejected", { details }).quote).toBe("The plate is unreadable");
});

test("an event type from a newer server has a general sentence", () => {
	expect(describeAgentEvent("impounded").sentence).toBe("An agent updated the report");
});
