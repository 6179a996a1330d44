import { useState } from "react";

import { Button } from "../../components/Button";
import { Section } from "../../components/layout/Section";

const INITIAL_COUNT = 3;
const PAGE_SIZE = 9;

/** A section that shows a few of `reports` at first, through `renderReport`. */
export function RelatedReportList({ title, footnote, reports, renderReport }) {
	const [shownCount, setShownCount] = useState(INITIAL_COUNT);
	if (reports.length === 0) return null;
	return (
		<Section title={title} footnote={footnote}>
			{reports.slice(0, shownCount).map(renderReport)}
			{reports.length > shownCount && (
				<Button
					label={`Show more (${reports.length - shownCount})`}
					variant="text"
					isCompact
					onPress={() => setShownCount(shownCount + PAGE_SIZE)}
				/>
			)}
		</Section>
	);
}
