import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText";
import { Callout } from "../../components/feedback/Callout";
import { Field } from "../../components/forms/Field";
import { FormField } from "../../components/forms/FormField";
import { SelectionCard } from "../../components/forms/SelectionCard";
import { Icon } from "../../components/Icon";
import { Card } from "../../components/layout/Card";
import { Row } from "../../components/layout/Row";
import { SegmentedControl } from "../../components/SegmentedControl";
import { DECISION_OPTIONS } from "../../messages/approvals";
import { formatDateTime } from "../../messages/format";

const EARLY_APPROVAL_LABEL = "Approve before the notice ends";

const NOTE_FIELDS = {
	approved: { label: "Decision note (optional)", hint: "Kept in the report's history." },
	rejected: { label: "Reason", hint: "The agent sees this at the top of the report." },
};

function EarlyApprovalField({ value, onChange, ...fieldProps }) {
	return (
		<Field {...fieldProps}>
			<SelectionCard
				role="checkbox"
				label={EARLY_APPROVAL_LABEL}
				isSelected={value}
				hasError={Boolean(fieldProps.error)}
				onPress={() => onChange(!value)}
			>
				<Row gap="md">
					<Icon
						name={value ? "checkbox" : "square-outline"}
						size={22}
						tone={value ? "accent" : "neutral"}
					/>
					<AppText variant="rowTitle" style={styles.label}>
						{EARLY_APPROVAL_LABEL}
					</AppText>
				</Row>
			</SelectionCard>
		</Field>
	);
}

/** `runningNotice` is the notice whose period has not ended, or null. */
export function DecisionFields({ control, decision, runningNotice, onDecisionChange }) {
	const validateNote = (note) =>
		decision === "approved" ||
		Boolean(note.trim()) ||
		"Enter a reason, so the agent can put it right";

	return (
		<Card>
			<SegmentedControl
				label="Decision"
				options={DECISION_OPTIONS}
				value={decision}
				onChange={onDecisionChange}
			/>
			{decision === "approved" && runningNotice && (
				<>
					<Callout
						tone="warning"
						icon="time"
						title="The notice is still running"
						message={`The owner has until ${formatDateTime(runningNotice.expiresAt)} to move the vehicle.`}
					/>
					<FormField
						as={EarlyApprovalField}
						control={control}
						name="confirmRunningNotice"
						rules={{ required: "Confirm this, or wait until the notice ends" }}
					/>
				</>
			)}
			<FormField
				control={control}
				name="note"
				multiline
				rules={{ validate: validateNote }}
				{...NOTE_FIELDS[decision]}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	label: { flex: 1 },
});
