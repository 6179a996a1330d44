jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => require("./keyboardControllerMock"));
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);

// Reanimated enumerates inherited lazy getters, some of which require native modules.
Object.setPrototypeOf(require("react-native"), {});

Object.assign(globalThis, globalThis.nodeHttpGlobals);

// A session's AbortSignal has a listener per service and per open request, which exceeds Node's 10.
require("node:events").setMaxListeners(30);
