import { SegmentedControl } from "../SegmentedControl";

const VIEW_OPTIONS = {
	list: { label: "List", icon: "list" },
	map: { label: "Map", icon: "map-outline" },
};

/** `value` is "list" or "map". */
export function ListMapSwitch({ value, onChange }) {
	return (
		<SegmentedControl
			label="View"
			options={VIEW_OPTIONS}
			value={value}
			onChange={onChange}
			isIconOnly
		/>
	);
}
