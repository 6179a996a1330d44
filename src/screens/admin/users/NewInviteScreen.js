import { useForm } from "react-hook-form";

import { EmailField } from "../../../components/account/EmailField";
import { OnlineButton } from "../../../components/feedback/OnlineButton";
import { ChoiceList } from "../../../components/forms/ChoiceList";
import { FormDiscardGuard } from "../../../components/forms/FormDiscardGuard";
import { FormField } from "../../../components/forms/FormField";
import { Card } from "../../../components/layout/Card";
import { Screen } from "../../../components/layout/Screen";
import { useCreateInvite } from "../../../hooks/admin/useInvites";
import { useUsers } from "../../../hooks/admin/useUsers";
import { useLeaveAfterSave } from "../../../hooks/useLeaveAfterSave";
import { EMAIL_FORMAT_MESSAGE } from "../../../messages/account";
import { ROLE_OPTIONS } from "../../../messages/options";
import { showSaveError } from "../showSaveError";

export function NewInviteScreen({ route }) {
	const form = useForm({ defaultValues: { email: "", role: route.params?.role ?? "agent" } });
	const { isSubmitting } = form.formState;
	const { isSaved, markSaved } = useLeaveAfterSave();
	const { data: users = [] } = useUsers();
	const createInvite = useCreateInvite();

	function validateNewMember(text) {
		const member = users.find(({ email }) => email === text.trim().toLowerCase());
		return !member || `${member.displayName} already has an account here. Change it under Users`;
	}

	const submit = form.handleSubmit(async ({ email, role }) => {
		const { isSuccess, error } = await createInvite.run({ email: email.trim(), role });
		if (isSuccess) markSaved();
		else showSaveError(form, error, { value_error: EMAIL_FORMAT_MESSAGE });
	});

	return (
		<Screen
			title="Invite someone"
			offlineMessage="Offline"
			footer={
				<OnlineButton label="Send invite" icon="send" isLoading={isSubmitting} onPress={submit} />
			}
		>
			<Card>
				<EmailField
					control={form.control}
					hint="They get a link to set up their account."
					validators={{ validateNewMember }}
					autoComplete="off"
					returnKeyType="done"
				/>
			</Card>
			<Card>
				<FormField
					as={ChoiceList}
					control={form.control}
					name="role"
					label="Role"
					options={ROLE_OPTIONS}
				/>
			</Card>
			<FormDiscardGuard control={form.control} isEnabled={!isSaved} />
		</Screen>
	);
}
