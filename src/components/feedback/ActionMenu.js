import { useState } from "react";

import { IconButton } from "../IconButton";
import { ActionList } from "./ActionList";
import { ModalSheet } from "./ModalSheet";

/** A header's "more" button. `actions` are those of ActionList. */
export function ActionMenu({ title, actions }) {
	const [isOpen, setIsOpen] = useState(false);
	if (actions.length === 0) return null;

	function selectAction(action) {
		setIsOpen(false);
		action.onPress();
	}

	return (
		<>
			<IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
			{isOpen && (
				<ModalSheet title={title} onClose={() => setIsOpen(false)}>
					<ActionList
						actions={actions.map((action) => ({ ...action, onPress: () => selectAction(action) }))}
					/>
				</ModalSheet>
			)}
		</>
	);
}
