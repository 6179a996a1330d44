import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";

import { showErrorToast } from "../../utils/toasts";
import { AppModal } from "./AppModal";
import { ToastHost } from "./ToastHost";

jest.mock("../Icon", () => ({ Icon: "Icon" }));

const MESSAGE = "No GPS signal.";

function TestApp({ isModalOpen }) {
	return (
		<>
			<ToastHost />
			{isModalOpen && <AppModal label="Sort reports" />}
		</>
	);
}

const getModal = () => screen.UNSAFE_getByType(Modal);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test("a toast is shown inside the open modal", () => {
	render(<TestApp isModalOpen />);

	act(() => showErrorToast(MESSAGE));

	expect(within(getModal()).getByText(MESSAGE)).toBeOnTheScreen();
});

test("a visible toast remains after its modal closes", () => {
	render(<TestApp isModalOpen />);
	act(() => showErrorToast(MESSAGE));

	screen.rerender(<TestApp isModalOpen={false} />);

	expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test("an expired toast does not return when its modal closes", () => {
	render(<TestApp isModalOpen />);
	act(() => showErrorToast(MESSAGE));
	act(() => jest.runOnlyPendingTimers());

	screen.rerender(<TestApp isModalOpen={false} />);

	expect(screen.queryByText(MESSAGE)).toBeNull();
});

test("on iOS a shown modal has no dismissal animation", () => {
	render(<TestApp isModalOpen />);

	fireEvent(getModal(), "show");

	expect(getModal().props.animationType).toBe("none");
});

test("on Android a shown modal keeps its animation type, since a change recreates the dialog", () => {
	jest.replaceProperty(Platform, "OS", "android");
	render(<TestApp isModalOpen />);

	fireEvent(getModal(), "show");

	expect(getModal().props.animationType).toBe("fade");
});
