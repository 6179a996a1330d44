import { getStringAsync, setStringAsync } from "expo-clipboard";
import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";

export const sharing = {
	shareFile: (uri, { mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
};

export const clipboard = {
	getText: () => getStringAsync(),
	setText: (text) => setStringAsync(text),
};

export const linking = {
	openUrl: (url) => Linking.openURL(url),
	openSettings: () => Linking.openSettings(),
	getInitialUrl: () => Linking.getInitialURL(),
	subscribe(listener) {
		const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
		return () => subscription.remove();
	},
};

// Feedback is optional, so a phone without a vibration motor causes no error.
function ignoreFailure(feedback) {
	feedback.catch(() => {});
}

export const haptics = {
	notifySuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
	notifyError: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Error)),
	notifySelection: () => ignoreFailure(selectionAsync()),
};
