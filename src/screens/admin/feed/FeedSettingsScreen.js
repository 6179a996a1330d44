import { useForm, useWatch } from "react-hook-form";

import { OnlineButton } from "../../../components/feedback/OnlineButton";
import { ChoiceList } from "../../../components/forms/ChoiceList";
import { FormDiscardGuard } from "../../../components/forms/FormDiscardGuard";
import { FormField } from "../../../components/forms/FormField";
import { Card } from "../../../components/layout/Card";
import { Screen } from "../../../components/layout/Screen";
import { createFeedFormValues, createFeedRequest } from "../../../domain/feed";
import { useSaveFeed } from "../../../hooks/admin/useFeed";
import { useLeaveAfterSave } from "../../../hooks/useLeaveAfterSave";
import { FEED_PROTOCOL_OPTIONS, getFeedFieldErrorMessages } from "../../../messages/feed";
import { showSaveError } from "../showSaveError";
import { FixMyStreetFields, PolledFeedFields } from "./ProtocolFields";

export function FeedSettingsScreen({ route }) {
	const { feed } = route.params;
	const form = useForm({ defaultValues: createFeedFormValues(feed) });
	const { isSubmitting } = form.formState;
	const { isSaved, markSaved } = useLeaveAfterSave();
	const protocol = useWatch({ control: form.control, name: "protocol" });
	const saveFeed = useSaveFeed();
	const ProtocolFields = protocol === "fixmystreet" ? FixMyStreetFields : PolledFeedFields;

	const submit = form.handleSubmit(async (values) => {
		const { isSuccess, error } = await saveFeed.run(createFeedRequest(values));
		if (isSuccess) markSaved();
		else showSaveError(form, error, getFeedFieldErrorMessages(feed, error));
	});

	return (
		<Screen
			title="Feed settings"
			offlineMessage="Offline"
			footer={<OnlineButton label="Save settings" isLoading={isSubmitting} onPress={submit} />}
		>
			<Card>
				<FormField
					as={ChoiceList}
					control={form.control}
					name="protocol"
					label="Public reporting system"
					options={FEED_PROTOCOL_OPTIONS}
					rules={{ onChange: () => form.clearErrors() }}
				/>
			</Card>
			<ProtocolFields form={form} feed={feed} protocol={protocol} />
			<FormDiscardGuard control={form.control} isEnabled={!isSaved} />
		</Screen>
	);
}
