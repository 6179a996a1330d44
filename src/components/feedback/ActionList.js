import { ListCard } from "../layout/ListCard";
import { ListRow } from "../layout/ListRow";

/** Each action is `{label, icon, tone?, disabledReason?, onPress}`. */
export function ActionList({ actions }) {
	return (
		<ListCard>
			{actions.map(({ label, disabledReason, ...action }) => (
				<ListRow
					key={label}
					title={label}
					subtitle={disabledReason}
					isDisabled={Boolean(disabledReason)}
					hasChevron={false}
					{...action}
				/>
			))}
		</ListCard>
	);
}
