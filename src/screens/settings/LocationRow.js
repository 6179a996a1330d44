import { ListRow } from "../../components/layout/ListRow";
import { useAdapters } from "../../context/ServicesContext";
import { useLocation } from "../../hooks/location/useLocation";

const PERMISSION_DESCRIPTIONS = {
	granted: { tone: "success", title: "Location is on", subtitle: "Used while Kerbline is open" },
	undetermined: { title: "Allow location", subtitle: "For distances and GPS positions" },
	denied: {
		tone: "warning",
		title: "Location is off",
		subtitle: "Pick positions on the map, or allow it in the phone's settings",
	},
};

export function LocationRow() {
	const { linking } = useAdapters();
	const { permission, requestPermission } = useLocation();
	return (
		<ListRow
			icon="location-outline"
			{...PERMISSION_DESCRIPTIONS[permission]}
			onPress={() => (permission === "undetermined" ? requestPermission() : linking.openSettings())}
		/>
	);
}
