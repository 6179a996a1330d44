import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DateTimePicker } from "./DateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: "NativePicker",
	DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock("../context/AppearanceContext", () => ({
	useAppearance: () => ({ colors: require("../theme/colors").lightPalette, isDark: false }),
}));

const MORNING = new Date(2027, 0, 12, 8);
const EVENING = new Date(2027, 0, 12, 20);

function createPicker(props) {
	return <DateTimePicker mode="time" value={MORNING} onCancel={() => {}} {...props} />;
}

afterEach(() => {
	jest.restoreAllMocks();
	DateTimePickerAndroid.open.mockClear();
});

test("on iOS the selection is confirmed only by Done", async () => {
	const onConfirm = jest.fn();
	render(createPicker({ onConfirm, testID: "picker" }));

	fireEvent(await screen.findByTestId("picker"), "valueChange", {}, EVENING);
	expect(onConfirm).not.toHaveBeenCalled();
	fireEvent.press(screen.getByText("Done"));

	expect(onConfirm).toHaveBeenCalledWith(EVENING);
});

test("on Android another render does not reopen the dialog", () => {
	jest.replaceProperty(Platform, "OS", "android");
	render(createPicker({ onConfirm: jest.fn() }));

	screen.rerender(createPicker({ onConfirm: jest.fn(), maximumDate: new Date() }));

	expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test("on Android a time after maximumDate is clamped", () => {
	jest.replaceProperty(Platform, "OS", "android");
	const onConfirm = jest.fn();
	render(createPicker({ onConfirm, maximumDate: MORNING }));

	DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, EVENING);

	expect(onConfirm).toHaveBeenCalledWith(MORNING);
});
