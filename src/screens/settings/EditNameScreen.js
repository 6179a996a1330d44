import { AccountFormScreen } from "../../components/account/AccountFormScreen";
import { DisplayNameField } from "../../components/account/DisplayNameField";
import { DiscardGuard } from "../../components/forms/DiscardGuard";
import { Card } from "../../components/layout/Card";
import { useSession } from "../../context/SessionContext";
import { useAccountForm } from "../../hooks/account/useAccountForm";
import { useUpdateProfile } from "../../hooks/account/useProfile";
import { useLeaveAfterSave } from "../../hooks/useLeaveAfterSave";

const INTRO = {
	icon: "person-outline",
	title: "What should we call you?",
	message: "Your administrator sees this name. Case histories show your role.",
};

export function EditNameScreen() {
	const { user } = useSession();
	const { isSaved, markSaved } = useLeaveAfterSave();
	const form = useAccountForm({
		defaultValues: { displayName: user.displayName },
		action: useUpdateProfile(),
		onSuccess: markSaved,
	});

	return (
		<AccountFormScreen title="Edit name" intro={INTRO} form={form} submitLabel="Save name">
			<Card>
				<DisplayNameField
					control={form.control}
					returnKeyType="done"
					onSubmitEditing={form.submit}
				/>
			</Card>
			<DiscardGuard isActive={form.isDirty && !isSaved} />
		</AccountFormScreen>
	);
}
