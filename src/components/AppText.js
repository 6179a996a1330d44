import { Text } from "react-native";

import { useAppearance } from "../context/AppearanceContext";
import { textVariants } from "../theme/typography";

/** `color` names a palette colour; `tone` names a tone and takes precedence. */
export function AppText({ variant = "body", color = "text", tone, isCentered, style, ...props }) {
	const { colors } = useAppearance();
	return (
		<Text
			maxFontSizeMultiplier={2}
			style={[
				textVariants[variant],
				{ color: tone ? colors.tones[tone].text : colors[color] },
				isCentered && { textAlign: "center" },
				style,
			]}
			{...props}
		/>
	);
}
