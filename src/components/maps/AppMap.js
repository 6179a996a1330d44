import { StyleSheet } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { useAdapters } from "../../context/ServicesContext";
import { useLocation } from "../../hooks/location/useLocation";

/** The map adapter's view, filling its parent, in the current theme. */
export function AppMap(props) {
	const { MapView } = useAdapters().maps;
	const { isDark } = useAppearance();
	const { permission } = useLocation();
	return (
		<MapView
			isDark={isDark}
			showsUserLocation={permission === "granted"}
			style={StyleSheet.absoluteFill}
			{...props}
		/>
	);
}
