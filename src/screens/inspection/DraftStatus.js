import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/layout/Row";
import { useAnnouncement } from "../../hooks/useAnnouncement";

const STATUSES = {
	saved: { label: "Draft saved", icon: "checkmark", color: "textSecondary" },
	failed: { label: "Draft not saved", icon: "alert-circle", color: "error" },
};

export function DraftStatus({ status }) {
	const { label, icon, color } = STATUSES[status];
	useAnnouncement(status === "failed" && label);
	return (
		<Row gap="xs" style={styles.row}>
			<Icon name={icon} size={15} color={color} />
			<AppText variant="secondary" color={color} maxFontSizeMultiplier={1.3}>
				{label}
			</AppText>
		</Row>
	);
}

const styles = StyleSheet.create({
	row: { flexShrink: 1 },
});
