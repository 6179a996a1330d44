import { suggestMakes, suggestModels, UNIDENTIFIABLE } from "./vehicleSuggestions";

test("an empty make offers Unidentifiable first", () => {
	expect(suggestMakes("")[0]).toBe(UNIDENTIFIABLE);
});

test("makes match by prefix, ignoring case and accents", () => {
	expect(suggestMakes(" CITROE")).toEqual(["Citroën"]);
});

test("a make that is already spelled correctly is not offered", () => {
	expect(suggestMakes("Ford")).toEqual([]);
});

test("models are those of the typed make", () => {
	expect(suggestModels("ford", "f")).toEqual(["Fiesta", "Focus"]);
});

test("an unknown make offers only Unidentifiable as the model", () => {
	expect(suggestModels("Trabant", "")).toEqual([UNIDENTIFIABLE]);
});
