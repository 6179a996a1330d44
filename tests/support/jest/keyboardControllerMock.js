const { ScrollView } = require("react-native");
const libraryMock = require("react-native-keyboard-controller/jest");

const FAKE_VIEW_TAG = 1;

/** The test renderer creates no native view, and Reanimated's `useScrollOffset` needs its tag. */
class FakeKeyboardAwareScrollView extends ScrollView {
	getScrollableNode() {
		return FAKE_VIEW_TAG;
	}
}

module.exports = { ...libraryMock, KeyboardAwareScrollView: FakeKeyboardAwareScrollView };
