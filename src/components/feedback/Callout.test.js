import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { Callout } from "./Callout";

jest.mock("../Icon", () => ({ Icon: "Icon" }));

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test("an error is announced to the screen reader", () => {
	render(<Callout tone="error" title="Not saved" message="Try again." />);

	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Not saved. Try again.");
});

test("a warning is not announced", () => {
	render(<Callout tone="warning" message="The notice is still running." />);

	expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
