import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useImperativeHandle } from "react";
import { AppState, Modal, View } from "react-native";

import { useAdapters } from "../../context/ServicesContext";
import { CameraModal } from "./CameraModal";

jest.mock("../Icon", () => ({ Icon: "Icon" }));
jest.mock("../../context/ServicesContext");

const createPendingPromise = () => new Promise(() => {});
const getViewfinder = () => screen.getByTestId("viewfinder");
const pressLabel = (label) => fireEvent.press(screen.getByLabelText(label));
const pressAndroidBack = () => fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

/** Renders a camera that is still starting, and whose captures never finish. */
function renderCamera() {
	const stopRecording = jest.fn();
	const onClose = jest.fn();

	function FakeViewfinder({ ref, ...props }) {
		useImperativeHandle(ref, () => ({
			takePhoto: createPendingPromise,
			recordVideo: createPendingPromise,
			stopRecording,
		}));
		return <View testID="viewfinder" {...props} />;
	}

	useAdapters.mockReturnValue({
		camera: { Viewfinder: FakeViewfinder, requestMicrophonePermission: async () => "granted" },
		haptics: { notifySelection() {} },
	});
	render(<CameraModal capture={{ addFromCamera: createPendingPromise }} onClose={onClose} />);
	return { stopRecording, onClose };
}

async function startRecording() {
	await act(async () => pressLabel("Video"));
	fireEvent(getViewfinder(), "ready");
	pressLabel("Start recording");
}

beforeEach(() => jest.useFakeTimers());

test("a camera that cannot start says so", () => {
	renderCamera();

	fireEvent(getViewfinder(), "error");

	expect(screen.getByText(/The camera couldn't start/)).toBeOnTheScreen();
});

test("a camera that recovers from a failed start can take a photo", () => {
	renderCamera();
	fireEvent(getViewfinder(), "error");

	fireEvent(getViewfinder(), "ready");

	expect(screen.getByLabelText("Take photo")).toBeEnabled();
});

test("the torch is turned on only when the camera is ready", () => {
	renderCamera();
	pressLabel("Turn torch on");
	expect(getViewfinder()).toHaveProp("isTorchOn", false);

	fireEvent(getViewfinder(), "ready");

	expect(getViewfinder()).toHaveProp("isTorchOn", true);
});

test("Back closes an idle camera", () => {
	const { onClose } = renderCamera();

	pressAndroidBack();

	expect(onClose).toHaveBeenCalled();
});

test("Back is ignored while a photo is being taken", () => {
	const { onClose } = renderCamera();
	fireEvent(getViewfinder(), "ready");
	pressLabel("Take photo");

	pressAndroidBack();

	expect(onClose).not.toHaveBeenCalled();
});

test("Back stops a recording instead of closing the camera", async () => {
	const { stopRecording, onClose } = renderCamera();
	await startRecording();

	pressAndroidBack();

	expect(stopRecording).toHaveBeenCalled();
	expect(onClose).not.toHaveBeenCalled();
});

test("a recording stops when the app leaves the foreground", async () => {
	const { stopRecording } = renderCamera();
	await startRecording();
	const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

	handleAppStateChange("background");

	expect(stopRecording).toHaveBeenCalled();
});
