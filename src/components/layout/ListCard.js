import { Children, Fragment } from "react";
import { Divider } from "react-native-paper";

import { Card } from "./Card";

/** A card with a divider between its rows. */
export function ListCard({ children, ...props }) {
	return (
		<Card isFlush {...props}>
			{Children.toArray(children).map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 && <Divider bold />}
					{row}
				</Fragment>
			))}
		</Card>
	);
}
