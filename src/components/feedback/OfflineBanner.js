import { StyleSheet } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { useIsOnline } from "../../hooks/sync/useSyncStatus";
import { spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Row } from "../layout/Row";

export function OfflineBanner({ message = "Offline. Changes are saved on this phone." }) {
	const { colors } = useAppearance();
	if (useIsOnline()) return null;
	return (
		<Row role="alert" style={[styles.banner, { backgroundColor: colors.tones.warning.fill }]}>
			<Icon name="cloud-offline-outline" size={16} tone="warning" />
			<AppText variant="secondaryStrong" tone="warning" style={styles.text}>
				{message}
			</AppText>
		</Row>
	);
}

const styles = StyleSheet.create({
	banner: { justifyContent: "center", paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
	text: { flexShrink: 1 },
});
