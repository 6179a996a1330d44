import { useState } from "react";
import { RefreshControl } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { useIsOnline } from "../../hooks/sync/useSyncStatus";
import { getErrorMessage } from "../../messages/errors";
import { Callout } from "../feedback/Callout";
import { QueryContent } from "../feedback/QueryContent";
import { Screen } from "./Screen";

/** A Screen that shows `children(query.data)`, with pull to refresh. */
export function QueryScreen({ query, errorTitle, children, ...screenProps }) {
	const { colors } = useAppearance();
	const isOnline = useIsOnline();
	const [isRefreshing, setIsRefreshing] = useState(false);

	async function refreshQuery() {
		setIsRefreshing(true);
		await query.refetch();
		setIsRefreshing(false);
	}

	return (
		<Screen
			offlineMessage={query.data ? "Offline. This may be out of date." : "Offline"}
			refreshControl={
				<RefreshControl
					refreshing={isRefreshing}
					onRefresh={refreshQuery}
					colors={[colors.accent]}
					tintColor={colors.textSecondary}
					progressBackgroundColor={colors.card}
				/>
			}
			{...screenProps}
		>
			{query.isRefetchError && isOnline && (
				<Callout
					tone="warning"
					title="This may be out of date"
					message={getErrorMessage(query.error)}
					action={{ label: "Retry", onPress: refreshQuery }}
				/>
			)}
			<QueryContent query={query} errorTitle={errorTitle}>
				{children}
			</QueryContent>
		</Screen>
	);
}
