import { AccountFormScreen } from "../../components/account/AccountFormScreen";
import { PasswordField } from "../../components/account/PasswordField";
import { Button } from "../../components/Button";
import { DiscardGuard } from "../../components/forms/DiscardGuard";
import { Card } from "../../components/layout/Card";
import { useSession } from "../../context/SessionContext";
import { useAccountForm } from "../../hooks/account/useAccountForm";
import { useChangePassword } from "../../hooks/account/useProfile";
import { useLeaveAfterSave } from "../../hooks/useLeaveAfterSave";

const INTRO = {
	icon: "key-outline",
	title: "Choose a new password",
	message: "You'll stay signed in here, and be signed out on other phones.",
};

export function ChangePasswordScreen({ navigation }) {
	const { user } = useSession();
	const { isSaved, markSaved } = useLeaveAfterSave();
	const form = useAccountForm({
		defaultValues: { currentPassword: "", newPassword: "" },
		action: useChangePassword(),
		onSuccess: markSaved,
	});

	return (
		<AccountFormScreen
			title="Change password"
			intro={INTRO}
			form={form}
			submitLabel="Save password"
		>
			<Card>
				<PasswordField
					control={form.control}
					name="currentPassword"
					label="Current password"
					returnKeyType="next"
					submitBehavior="submit"
					onSubmitEditing={() => form.setFocus("newPassword")}
				/>
				<PasswordField
					control={form.control}
					name="newPassword"
					label="New password"
					isNew
					onSubmitEditing={form.submit}
				/>
			</Card>
			<Button
				label="Forgot your password?"
				variant="text"
				isCompact
				onPress={() => navigation.navigate("ForgotPassword", { email: user.email })}
			/>
			<DiscardGuard isActive={form.isDirty && !isSaved} />
		</AccountFormScreen>
	);
}
