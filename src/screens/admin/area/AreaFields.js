import { FormField } from "../../../components/forms/FormField";
import { Card } from "../../../components/layout/Card";
import { isValidNoticePeriod, MAX_NOTICE_PERIOD_DAYS } from "../../../domain/areaDetails";
import { requireText } from "../../../utils/forms";
import { TimezoneField } from "./TimezoneField";

const NOTICE_PERIOD_RULES = {
	validate: (text) =>
		isValidNoticePeriod(text) || `Enter a whole number from 0 to ${MAX_NOTICE_PERIOD_DAYS}`,
};

export function AreaFields({ form }) {
	return (
		<Card>
			<FormField
				control={form.control}
				name="name"
				label="Area name"
				icon="business-outline"
				rules={requireText("Enter the area's name")}
				autoCapitalize="words"
				returnKeyType="done"
			/>
			<FormField
				as={TimezoneField}
				control={form.control}
				name="timezone"
				label="Time zone"
				hint="Operations, weekly figures and exports use it."
			/>
			<FormField
				control={form.control}
				name="noticePeriodDays"
				label="Notice period in days"
				hint="How long an owner has to move a vehicle after a notice. 0 turns notices off."
				icon="hourglass-outline"
				rules={NOTICE_PERIOD_RULES}
				inputMode="numeric"
				returnKeyType="done"
			/>
		</Card>
	);
}
