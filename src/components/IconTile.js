import { StyleSheet, View } from "react-native";

import { useAppearance } from "../context/AppearanceContext";
import { Icon } from "./Icon";

export function IconTile({ icon, tone = "accent", size = 40, isRound }) {
	const { fill, outline } = useAppearance().colors.tones[tone];
	const shape = { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3) };
	const ring = { borderWidth: 1, borderColor: outline };
	return (
		<View style={[styles.tile, shape, { backgroundColor: fill }, isRound && ring]}>
			<Icon name={icon} size={size * 0.48} tone={tone} />
		</View>
	);
}

const styles = StyleSheet.create({
	tile: { alignItems: "center", justifyContent: "center" },
});
