import { useState } from "react";

import { Button } from "../../components/Button";
import { Section } from "../../components/layout/Section";

const PAGE_SIZE = 3;

/** A section that shows a few of `reports` at first, through `renderReport`. */
export function RelatedReportList({ title, footnote, reports, renderReport }) {
	const [shownCount, setShownCount] = useState(PAGE_SIZE);
	if (reports.length === 0) return null;
	return (
		<Section title={title} footnote={footnote}>
			{reports.slice(0, shownCount).map(renderReport)}
			{reports.length > shownCount && (
				<Button
					label={`Show more (${reports.length - shownCount})`}
					variant="text"
					isCompact
					onPress={() => setShownCount(shownCount + 3 * PAGE_SIZE)}
				/>
			)}
		</Section>
	);
}
