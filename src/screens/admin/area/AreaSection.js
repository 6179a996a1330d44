import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { FirstSyncGate } from "../../../components/feedback/FirstSyncGate";
import { ListCard } from "../../../components/layout/ListCard";
import { ListRow } from "../../../components/layout/ListRow";
import { Section } from "../../../components/layout/Section";
import { AppMap } from "../../../components/maps/AppMap";
import { AreaOutline } from "../../../components/maps/AreaOutline";
import { computeAreaRegion } from "../../../domain/geo";
import { useArea } from "../../../hooks/useArea";
import { describeNoticePeriod, describeTimezone, formatAddressCount } from "../../../messages/area";
import { joinParts } from "../../../messages/format";

export function AreaSection() {
	const navigation = useNavigation();
	const area = useArea();
	if (!area) return <FirstSyncGate />;

	return (
		<Section title="Area">
			<ListCard>
				<View aria-hidden style={styles.map}>
					<AppMap
						key={area.version}
						initialRegion={computeAreaRegion(area)}
						isInteractive={false}
						showsUserLocation={false}
					>
						<AreaOutline />
					</AppMap>
				</View>
				<ListRow
					icon="map-outline"
					title="Boundary"
					subtitle="Edit on the map or import GeoJSON"
					onPress={() => navigation.navigate("Boundary")}
				/>
				<ListRow
					icon="options-outline"
					title="Area details"
					subtitle={joinParts(
						describeTimezone(area.timezone),
						describeNoticePeriod(area.noticePeriodDays),
					)}
					onPress={() => navigation.navigate("AreaDetails")}
				/>
				<ListRow
					icon="home-outline"
					title="Addresses"
					subtitle={area.addressCount > 0 ? formatAddressCount(area.addressCount) : "None imported"}
					onPress={() => navigation.navigate("AddressImport")}
				/>
			</ListCard>
		</Section>
	);
}

const styles = StyleSheet.create({
	map: { height: 132, pointerEvents: "none" },
});
