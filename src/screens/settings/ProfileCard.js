import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { IconTile } from "../../components/IconTile";
import { Card } from "../../components/layout/Card";
import { Row } from "../../components/layout/Row";
import { useSession } from "../../context/SessionContext";
import { useArea } from "../../hooks/useArea";
import { formatEmail } from "../../messages/account";
import { ROLE_OPTIONS } from "../../messages/options";

export function ProfileCard() {
	const { user } = useSession();
	const area = useArea();
	const role = ROLE_OPTIONS[user.role];
	return (
		<Card>
			<Row gap="md">
				<IconTile icon="person" size={52} isRound />
				<View style={styles.names}>
					<AppText variant="subheading">{user.displayName}</AppText>
					<AppText variant="secondary" color="textSecondary">
						{formatEmail(user.email)}
					</AppText>
				</View>
			</Row>
			<Row wraps>
				<Badge label={role.label} icon={role.icon} tone="accent" />
				{area && <Badge label={area.name} icon="map-outline" />}
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({
	names: { flex: 1, gap: 2 },
});
