import { useState } from "react";

import { IconButton } from "../IconButton";
import { ListCard } from "../layout/ListCard";
import { ListRow } from "../layout/ListRow";
import { ModalSheet } from "./ModalSheet";

/** A header's "more" button. Each action is `{label, icon, tone?, disabledReason?, onPress}`. */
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
					<ListCard>
						{actions.map((action) => (
							<ListRow
								key={action.label}
								icon={action.icon}
								tone={action.tone}
								title={action.label}
								subtitle={action.disabledReason}
								isDisabled={Boolean(action.disabledReason)}
								hasChevron={false}
								onPress={() => selectAction(action)}
							/>
						))}
					</ListCard>
				</ModalSheet>
			)}
		</>
	);
}
