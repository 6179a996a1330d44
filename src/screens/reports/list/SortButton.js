import { useState } from "react";

import { ModalSheet } from "../../../components/feedback/ModalSheet";
import { ChoiceList } from "../../../components/forms/ChoiceList";
import { IconButton } from "../../../components/IconButton";
import { LocationDeniedCallout } from "../../../components/maps/LocationCallouts";
import { useLocateAction } from "../../../hooks/location/useLocateAction";
import { SORT_OPTIONS } from "../../../messages/reports";

function SortSheet({ order, onSelect, onClose }) {
	const [failureMessage, setFailureMessage] = useState(null);
	const { locate, isLocating, isDenied } = useLocateAction(
		(origin) => onSelect({ order: "nearest", origin }),
		setFailureMessage,
	);

	return (
		<ModalSheet title="Sort reports" onClose={onClose}>
			<ChoiceList
				options={SORT_OPTIONS}
				value={isLocating ? "nearest" : order}
				hint={isLocating ? "Finding your position…" : undefined}
				error={isLocating ? undefined : failureMessage}
				onChange={(value) => (value === "nearest" ? locate() : onSelect({ order: value }))}
			/>
			{isDenied && (
				<LocationDeniedCallout message="Sorting by distance needs it. You can still sort by age, or use the map." />
			)}
		</ModalSheet>
	);
}

export function SortButton({ sort, onChange }) {
	const [isOpen, setIsOpen] = useState(false);

	function selectSort(selectedSort) {
		setIsOpen(false);
		onChange(selectedSort);
	}

	return (
		<>
			<IconButton
				icon="swap-vertical"
				label={`Sort: ${SORT_OPTIONS[sort.order].label}`}
				color={sort.order === "newest" ? "textSecondary" : "accent"}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<SortSheet order={sort.order} onSelect={selectSort} onClose={() => setIsOpen(false)} />
			)}
		</>
	);
}
