import { useForm } from "react-hook-form";

import { OnlineButton } from "../../../components/feedback/OnlineButton";
import { ChoiceList } from "../../../components/forms/ChoiceList";
import { DiscardGuard } from "../../../components/forms/DiscardGuard";
import { FormField } from "../../../components/forms/FormField";
import { Card } from "../../../components/layout/Card";
import { Screen } from "../../../components/layout/Screen";
import { useCreateInvite } from "../../../hooks/admin/useInvites";
import { useUsers } from "../../../hooks/admin/useUsers";
import { ROLE_OPTIONS } from "../../../messages/options";
import { showSaveError } from "../showSaveError";

const EMAIL_MESSAGE = "Enter an email address, such as name@example.org";

export function NewInviteScreen({ navigation }) {
	const form = useForm({ defaultValues: { email: "", role: "agent" } });
	const { isDirty, isSubmitting } = form.formState;
	const { data: users = [] } = useUsers();
	const createInvite = useCreateInvite();

	function validateEmail(text) {
		const email = text.trim().toLowerCase();
		if (!email) return EMAIL_MESSAGE;
		const member = users.find((user) => user.email === email);
		return !member || `${member.displayName} already has an account here. Change it under Users`;
	}

	const submit = form.handleSubmit(async ({ email, role }) => {
		const { isSuccess, error } = await createInvite.run({ email: email.trim(), role });
		if (isSuccess) navigation.popTo("Invites");
		else showSaveError(form, error, { value_error: EMAIL_MESSAGE });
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
				<FormField
					control={form.control}
					name="email"
					label="Email"
					hint="They get a link to set up their account."
					icon="mail-outline"
					rules={{ validate: validateEmail }}
					inputMode="email"
					autoCapitalize="none"
					autoCorrect={false}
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
			<DiscardGuard isActive={isDirty && !isSubmitting} />
		</Screen>
	);
}
