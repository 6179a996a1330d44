import { Badge } from "../../../components/Badge";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/layout/ListRow";
import { joinParts } from "../../../messages/format";

const STATES = {
	done: { label: "Done", trailing: <Icon name="checkmark-circle" size={22} color="success" /> },
	needed: { label: "Needed", trailing: <Badge label="Needed" tone="accent" /> },
	due: { label: "Due", trailing: <Badge label="Due" tone="warning" /> },
	draft: { label: "Unsaved", trailing: <Badge label="Unsaved" tone="warning" /> },
	optional: { label: "Optional", value: "Optional" },
};

/** `state` is "done", "needed", "due", "draft", "optional" or undefined. */
export function ChecklistRow({ state, title, subtitle, ...rowProps }) {
	const { label, ...stateProps } = STATES[state] ?? {};
	return (
		<ListRow
			aria-label={joinParts(title, subtitle, label)}
			title={title}
			subtitle={subtitle}
			{...stateProps}
			{...rowProps}
		/>
	);
}
