import { StyleSheet, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { useAdapters } from "../../context/ServicesContext";
import { STATUS_OPTIONS } from "../../messages/options";
import { MIN_TOUCH_SIZE, radii } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Icon } from "../Icon";

/** A round marker with a status's colour and icon, or with any `fill` and `icon` or `text`. */
export function MapPin({ status, fill, icon, text, size = 32, label, ...markerProps }) {
	const { Marker } = useAdapters().maps;
	const { colors } = useAppearance();
	const backgroundColor = fill ?? colors.pins[status];
	const iconName = icon ?? STATUS_OPTIONS[status]?.icon;
	const surface = { minWidth: size, height: size, backgroundColor, borderColor: colors.paper };

	// A native marker is a snapshot of its children, so the key remounts it when they change.
	return (
		<Marker
			key={[backgroundColor, iconName, text, size].join()}
			accessibilityLabel={label}
			{...markerProps}
		>
			{/* A marker takes the size of its first native child, so this one must not be flattened. */}
			<View collapsable={false} style={styles.target}>
				<View style={[styles.pin, surface]}>
					{text ? (
						<AppText variant="badge" color="onPrimary" allowFontScaling={false} style={styles.text}>
							{text}
						</AppText>
					) : (
						<Icon name={iconName} size={size * 0.46} color="onPrimary" />
					)}
				</View>
			</View>
		</Marker>
	);
}

const styles = StyleSheet.create({
	target: {
		minWidth: MIN_TOUCH_SIZE,
		minHeight: MIN_TOUCH_SIZE,
		alignItems: "center",
		justifyContent: "center",
	},
	pin: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radii.pill,
		borderWidth: 2.5,
	},
	text: { paddingHorizontal: 4, fontSize: 13 },
});
