import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { Button } from "../../../components/Button";
import { AppModal } from "../../../components/feedback/AppModal";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { QueryContent } from "../../../components/feedback/QueryContent";
import { SearchField } from "../../../components/forms/SearchField";
import { Icon } from "../../../components/Icon";
import { Card } from "../../../components/layout/Card";
import { ListRow } from "../../../components/layout/ListRow";
import { Screen } from "../../../components/layout/Screen";
import { StackHeader } from "../../../components/layout/StackHeader";
import { getTimezoneCity, searchTimezones } from "../../../domain/timezones";
import { useTimezones } from "../../../hooks/admin/useTimezones";
import { joinParts } from "../../../messages/format";
import { spacing } from "../../../theme/metrics";

const TITLE = "Choose a time zone";

const RowDivider = () => <Divider bold />;

function TimezoneRow({ timezone: { name, country, region }, isSelected, onSelect }) {
	const city = getTimezoneCity(name);
	return (
		<ListRow
			role="radio"
			aria-checked={isSelected}
			title={country}
			subtitle={joinParts(city, region !== city && region)}
			trailing={isSelected && <Icon name="checkmark-circle" size={22} tone="accent" />}
			hasChevron={false}
			onPress={() => onSelect(name)}
		/>
	);
}

function TimezoneList({ timezones, selectedName, onSelect }) {
	const [searchText, setSearchText] = useState("");
	const matches = searchTimezones(timezones, searchText, selectedName);
	return (
		<>
			<SearchField
				placeholder="Country or city"
				value={searchText}
				onChangeText={setSearchText}
				style={styles.search}
			/>
			<Card isFlush style={styles.card}>
				<FlashList
					key={searchText}
					data={matches}
					keyExtractor={({ name }) => name}
					keyboardDismissMode="on-drag"
					keyboardShouldPersistTaps="handled"
					ItemSeparatorComponent={RowDivider}
					ListEmptyComponent={
						<EmptyState
							icon="search"
							tone="neutral"
							title="No time zone found"
							message="Only the largest city of each zone is listed. Search for your country."
						>
							<Button label="Show all" variant="secondary" onPress={() => setSearchText("")} />
						</EmptyState>
					}
					renderItem={({ item }) => (
						<TimezoneRow
							timezone={item}
							isSelected={item.name === selectedName}
							onSelect={onSelect}
						/>
					)}
				/>
			</Card>
		</>
	);
}

/** A full-screen, searchable choice of an IANA time zone name. Shown while mounted. */
export function TimezonePicker({ selectedName, onSelect, onClose }) {
	const query = useTimezones();
	return (
		<AppModal label={TITLE} onClose={onClose}>
			<Screen
				header={<StackHeader title={TITLE} onBack={onClose} />}
				offlineMessage="Offline"
				isScrollable={!query.data}
			>
				<QueryContent query={query} errorTitle="Couldn't load the time zones">
					{(timezones) => (
						<TimezoneList timezones={timezones} selectedName={selectedName} onSelect={onSelect} />
					)}
				</QueryContent>
			</Screen>
		</AppModal>
	);
}

const styles = StyleSheet.create({
	search: { marginTop: spacing.lg, marginHorizontal: spacing.lg },
	card: { flex: 1, marginHorizontal: spacing.lg, marginVertical: spacing.md },
});
