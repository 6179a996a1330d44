import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { Icon } from "../../components/Icon";
import { Card } from "../../components/layout/Card";
import { useAppearance } from "../../context/AppearanceContext";
import { useAdapters } from "../../context/ServicesContext";
import { isStopPending } from "../../domain/operations";
import { StopRow } from "./StopRow";

const getStopKey = (stop) => stop.reportId;

/**
 * Stops in order. With `onReorder(reportIds)`, pending stops have a drag handle and the others
 * keep their index. `scrollRef` is the animated ref of the view that scrolls during a drag.
 */
export function StopList({ stops, scrollRef, onPress, onReorder }) {
	const { colors } = useAppearance();
	const { haptics } = useAdapters();
	const isFocused = useIsFocused();
	const isSortable = Boolean(onReorder) && stops.filter(isStopPending).length > 1;

	// A screen reader reorders with Move up and Move down, which pressing the row offers.
	const renderHandle = (stop) =>
		isStopPending(stop) ? (
			<Sortable.Handle>
				<View aria-hidden testID={`drag-handle-${stop.reportId}`} style={styles.handle}>
					<Icon name="reorder-three" size={26} color="textSecondary" />
				</View>
			</Sortable.Handle>
		) : (
			<Sortable.Handle mode="fixed-order" style={styles.fixedHandle} />
		);

	function finishDrag({ data, fromIndex, toIndex }) {
		if (fromIndex !== toIndex) onReorder(data.map(getStopKey));
	}

	return (
		<Card isFlush style={{ backgroundColor: colors.outline }}>
			<Sortable.Grid
				// With gesture-handler 2 on iOS, a drag sticks after another screen has covered this one.
				// https://github.com/MatiPl01/react-native-sortables/issues/349
				key={isFocused ? "focused" : "blurred"}
				customHandle
				data={stops}
				keyExtractor={getStopKey}
				rowGap={1}
				sortEnabled={isSortable}
				scrollableRef={scrollRef}
				dragActivationDelay={0}
				enableActiveItemSnap={false}
				activeItemScale={1}
				overDrag="none"
				itemEntering={null}
				itemExiting={null}
				onDragStart={() => haptics.notifySelection()}
				onDragEnd={finishDrag}
				renderItem={({ item }) => (
					<StopRow stop={item} handle={isSortable && renderHandle(item)} onPress={onPress} />
				)}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	handle: { width: 52, height: 56, alignItems: "center", justifyContent: "center" },
	fixedHandle: { width: 8 },
});
