import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks each non-empty `message`. VoiceOver and TalkBack do not announce `role="alert"`. */
export function useAnnouncement(message) {
	useEffect(() => {
		if (message) AccessibilityInfo.announceForAccessibility(message);
	}, [message]);
}
