import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import { Button } from "../../../components/Button";
import { Callout } from "../../../components/feedback/Callout";
import { ConfirmSheet } from "../../../components/feedback/ConfirmSheet";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { QueryScreen } from "../../../components/layout/QueryScreen";
import { useDisconnectFeed, useFeed } from "../../../hooks/admin/useFeed";
import { useIsOnline } from "../../../hooks/sync/useSyncStatus";
import { GEOREPORT_NOTE } from "../../../messages/feed";
import { ConnectionCard } from "./ConnectionCard";
import { EndpointCard } from "./EndpointCard";
import { FeedHealth } from "./FeedHealth";

function DisconnectSheet({ onClose }) {
	const disconnect = useDisconnectFeed();
	return (
		<ConfirmSheet
			title="Disconnect the public feed?"
			message="New reports from residents stop arriving, and residents no longer see progress. Existing reports are kept. The saved keys are erased."
			confirmLabel="Disconnect"
			isDestructive
			isLoading={disconnect.isRunning}
			error={disconnect.error}
			onConfirm={disconnect.run}
			onClose={onClose}
		/>
	);
}

function FeedOverview({ feed }) {
	const isOnline = useIsOnline();
	const isFocused = useIsFocused();
	const [isDisconnecting, setIsDisconnecting] = useState(false);
	return (
		<>
			{/* The key drops a test's result when the user leaves to change the settings. */}
			<ConnectionCard key={isFocused} feed={feed} />
			{feed.protocol === "georeport" && <Callout message={GEOREPORT_NOTE} />}
			<FeedHealth feed={feed} />
			{feed.protocol === "fixmystreet" && <EndpointCard endpointUrl={feed.endpointUrl} />}
			<Button
				label="Disconnect feed"
				variant="destructiveText"
				isCompact
				isDisabled={!isOnline}
				onPress={() => setIsDisconnecting(true)}
			/>
			{isDisconnecting && <DisconnectSheet onClose={() => setIsDisconnecting(false)} />}
		</>
	);
}

function renderFeed(feed) {
	if (feed.protocol) return <FeedOverview feed={feed} />;
	return (
		<EmptyState
			icon="megaphone-outline"
			title="No public feed yet"
			message="Connect the site where residents report vehicles, and their reports reach your agents within seconds."
		/>
	);
}

export function PublicFeedScreen({ navigation }) {
	const query = useFeed();
	const footer = query.data && (
		<Button
			label={query.data.protocol ? "Edit settings" : "Connect a feed"}
			onPress={() => navigation.navigate("FeedSettings", { feed: query.data })}
		/>
	);
	return (
		<QueryScreen
			title="Public feed"
			query={query}
			errorTitle="Couldn't load the feed"
			footer={footer}
		>
			{renderFeed}
		</QueryScreen>
	);
}
