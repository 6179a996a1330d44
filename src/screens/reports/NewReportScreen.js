import { useEffect, useMemo } from "react";
import { useForm, useWatch } from "react-hook-form";

import { FormField } from "../../components/forms/FormField";
import { Card } from "../../components/layout/Card";
import { GpsFailureCallout } from "../../components/maps/LocationCallouts";
import { listNearbyReports, NEARBY_RADIUS_METRES } from "../../domain/duplicates";
import { useGpsFix } from "../../hooks/location/useGpsFix";
import { useReports } from "../../hooks/reports/useReports";
import { useCreateReport } from "../../hooks/reports/useReportWrites";
import { formatCount } from "../../messages/format";
import { describeSeparation } from "../../messages/reports";
import { PositionField } from "./forms/PositionField";
import { isActionSettling, ReportActionForm } from "./forms/ReportActionForm";
import { RelatedReportCard } from "./RelatedReportCard";
import { RelatedReportList } from "./RelatedReportList";

export function NewReportScreen({ navigation }) {
	const form = useForm({ defaultValues: { position: null, address: "" } });
	const { control, getValues, setValue } = form;
	const position = useWatch({ control, name: "position" });
	const hasAddress = useWatch({ control, compute: ({ address }) => address.trim() !== "" });
	const gps = useGpsFix();
	const createReport = useCreateReport();
	const reports = useReports();
	const isSettling = isActionSettling(form, createReport);
	const nearbyReports = useMemo(
		() => (position && !isSettling ? listNearbyReports(reports, position) : []),
		[reports, position, isSettling],
	);

	useEffect(() => {
		if (gps.position && !getValues("position")) {
			setValue("position", gps.position, { shouldValidate: true });
		}
	}, [gps.position, getValues, setValue]);

	const nearbyCount = formatCount(nearbyReports.length, "report is", "reports are");
	const saveReport = (values) =>
		createReport.run({ ...values.position, address: values.address.trim() || null });

	return (
		<ReportActionForm
			title="New report"
			form={form}
			action={createReport}
			hasUnsavedInput={hasAddress}
			warning={nearbyReports.length > 0 && `${nearbyCount} already open near the pin.`}
			buttonProps={{ label: "Create report" }}
			onSubmit={saveReport}
			onSuccess={(report) => navigation.replace("ReportDetail", { reportId: report.id })}
		>
			<GpsFailureCallout fix={gps} message="Set the position on the map." />
			<Card>
				<FormField
					as={PositionField}
					control={control}
					name="position"
					rules={{ required: "Tap the map where the vehicle is" }}
					{...(!position && gps.status === "locating" && { hint: "Finding your position…" })}
				/>
				<FormField
					control={control}
					name="address"
					label="Address (optional)"
					placeholder="Street or landmark"
					hint="Used when no known address is near the pin."
					autoCapitalize="words"
					returnKeyType="done"
				/>
			</Card>
			<RelatedReportList
				title={`Already reported within ${NEARBY_RADIUS_METRES} m`}
				footnote="If it is the same vehicle, open its report instead."
				reports={nearbyReports}
				renderReport={(report) => (
					<RelatedReportCard
						key={report.id}
						report={report}
						relation={describeSeparation(position, report)}
					/>
				)}
			/>
		</ReportActionForm>
	);
}
