import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { Callout } from "../../../components/feedback/Callout";
import { OnlineButton } from "../../../components/feedback/OnlineButton";
import { IconTile } from "../../../components/IconTile";
import { Card } from "../../../components/layout/Card";
import { Row } from "../../../components/layout/Row";
import { getFeedHealth } from "../../../domain/feed";
import { useTestFeedConnection } from "../../../hooks/admin/useFeed";
import {
	describeConnectionTest,
	FEED_HEALTH_OPTIONS,
	FEED_PROTOCOL_OPTIONS,
} from "../../../messages/feed";
import { spacing } from "../../../theme/metrics";

export function ConnectionCard({ feed }) {
	const connectionTest = useTestFeedConnection();
	const [testResult, setTestResult] = useState(null);
	const { label, icon } = FEED_PROTOCOL_OPTIONS[feed.protocol];

	async function testConnection() {
		setTestResult(null);
		setTestResult((await connectionTest.run()).result);
	}

	return (
		<Card>
			<Row gap="md">
				<IconTile icon={icon} size={52} />
				<View style={styles.summary}>
					<AppText variant="subheading">{label}</AppText>
					<Badge {...FEED_HEALTH_OPTIONS[getFeedHealth(feed)]} />
				</View>
			</Row>
			{feed.baseUrl && (
				<AppText variant="secondary" color="textSecondary">
					{feed.baseUrl}
				</AppText>
			)}
			{testResult && <Callout {...describeConnectionTest(testResult)} />}
			<OnlineButton
				label="Test connection"
				icon="pulse"
				variant="secondary"
				offlineReason="This needs a connection."
				isCompact
				isLoading={connectionTest.isRunning}
				onPress={testConnection}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	summary: { flex: 1, alignItems: "flex-start", gap: spacing.xs },
});
