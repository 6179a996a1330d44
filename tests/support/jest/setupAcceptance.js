import { configure } from "@testing-library/react-native";

import { terminateDevices } from "../testDevice";

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
	// Server responses and events update the tree at any time, so act() cannot enclose them.
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(terminateDevices);
