import { useRef, useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";

import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/layout/Row";
import { LiveText } from "../../../components/LiveText";
import { spacing } from "../../../theme/metrics";
import { MediaPage } from "./MediaPage";

/** Shows `mediaList[index]`. A swipe or the arrows below it call `onIndexChange`. */
export function MediaPager({ mediaList, index, getLabel, onIndexChange }) {
	const { width, height: windowHeight } = useWindowDimensions();
	const listRef = useRef(null);
	const [initialIndex] = useState(index);
	const [height, setHeight] = useState(windowHeight);
	const [isZoomedById, setIsZoomedById] = useState({});

	function handleScroll({ nativeEvent }) {
		const scrolledIndex = Math.round(nativeEvent.contentOffset.x / width);
		if (scrolledIndex !== index && mediaList[scrolledIndex]) onIndexChange(scrolledIndex);
	}

	function showPage(nextIndex) {
		listRef.current.scrollToIndex({ index: nextIndex, animated: false });
		onIndexChange(nextIndex);
	}

	return (
		<>
			<FlatList
				ref={listRef}
				data={mediaList}
				horizontal
				pagingEnabled
				tabIndex={0}
				scrollEnabled={!isZoomedById[mediaList[index].id]}
				showsHorizontalScrollIndicator={false}
				initialScrollIndex={initialIndex}
				initialNumToRender={2}
				windowSize={3}
				getItemLayout={(data, pageIndex) => ({
					length: width,
					offset: width * pageIndex,
					index: pageIndex,
				})}
				scrollEventThrottle={16}
				onScroll={handleScroll}
				onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
				style={styles.list}
				renderItem={({ item: media, index: pageIndex }) => (
					<MediaPage
						media={media}
						label={getLabel(media)}
						size={{ width, height }}
						isCurrent={pageIndex === index}
						isZoomed={Boolean(isZoomedById[media.id])}
						onZoomChange={(isZoomed) => setIsZoomedById({ ...isZoomedById, [media.id]: isZoomed })}
					/>
				)}
			/>
			{mediaList.length > 1 && (
				<Row gap="xl" style={styles.controls}>
					<IconButton
						icon="chevron-back"
						label="Previous"
						color="onMedia"
						isDisabled={index === 0}
						onPress={() => showPage(index - 1)}
					/>
					<LiveText
						text={`${index + 1} of ${mediaList.length}`}
						variant="rowTitle"
						color="onMedia"
					/>
					<IconButton
						icon="chevron-forward"
						label="Next"
						color="onMedia"
						isDisabled={index === mediaList.length - 1}
						onPress={() => showPage(index + 1)}
					/>
				</Row>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1 },
	controls: { justifyContent: "center", padding: spacing.sm },
});
