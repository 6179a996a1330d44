import Ionicons from "@expo/vector-icons/Ionicons";

import { useAppearance } from "../context/AppearanceContext";

/** A decorative icon. `color` names a palette colour; `tone` names a tone and takes precedence. */
export function Icon({ name, size = 20, color = "text", tone, style }) {
	const { colors } = useAppearance();
	return (
		<Ionicons
			aria-hidden
			name={name}
			size={size}
			color={tone ? colors.tones[tone].text : colors[color]}
			style={style}
		/>
	);
}
