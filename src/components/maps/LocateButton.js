import { useLocateAction } from "../../hooks/location/useLocateAction";
import { IconButton } from "../IconButton";
import { LocationDeniedSheet } from "./LocationDeniedSheet";

/** A map's button that calls `onLocate(position)` with the phone's position. */
export function LocateButton({ label = "Show my location", onLocate, style }) {
	const { locate, isLocating, isDenied, dismissDenial } = useLocateAction(onLocate);
	return (
		<>
			<IconButton
				icon="locate"
				label={label}
				isFloating
				isDisabled={isLocating}
				onPress={locate}
				style={style}
			/>
			{isDenied && (
				<LocationDeniedSheet
					alternative="You can still move the map by hand."
					onClose={dismissDenial}
				/>
			)}
		</>
	);
}
