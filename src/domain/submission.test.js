import { listMissingFields } from "./submission";
import submissionCases from "../../tests/fixtures/rules/submission.json";

test.each(submissionCases)(
	"listMissingFields: $name",
	({ sheet, media, offenceCount, expectedMissingFields }) => {
		const offences = Array.from({ length: offenceCount }, () => ({ type: "abandoned" }));

		expect(listMissingFields({ sheet, media, offences })).toEqual(expectedMissingFields);
	},
);
