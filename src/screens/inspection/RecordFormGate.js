import { useState } from "react";

import { ReportGate } from "../../components/reports/ReportGate";

/** Renders `Form({report, onReopen, ...formProps})`. `onReopen` starts it again from the record. */
export function RecordFormGate({ as: Form, reportId, title, ...formProps }) {
	const [openCount, setOpenCount] = useState(1);
	return (
		<ReportGate reportId={reportId} title={title}>
			{(report) => (
				<Form
					key={openCount}
					title={title}
					report={report}
					onReopen={() => setOpenCount(openCount + 1)}
					{...formProps}
				/>
			)}
		</ReportGate>
	);
}
