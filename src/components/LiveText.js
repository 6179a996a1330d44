import { useState } from "react";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { AppText } from "./AppText";

/** Text whose changes a screen reader speaks. `aria-live` would be silent in VoiceOver. */
export function LiveText({ text, ...props }) {
	const [initialText, setInitialText] = useState(text);
	if (initialText !== null && text !== initialText) setInitialText(null);
	useAnnouncement(initialText === null && text);
	return <AppText {...props}>{text}</AppText>;
}
