import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { LiveText } from "./LiveText";

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test("the first text is not announced", () => {
	render(<LiveText text="1 of 2" />);

	expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test("each change is announced, also one back to the first text", () => {
	render(<LiveText text="1 of 2" />);

	screen.rerender(<LiveText text="2 of 2" />);
	screen.rerender(<LiveText text="1 of 2" />);

	expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["2 of 2"], ["1 of 2"]]);
});
