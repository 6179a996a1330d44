import { useState } from "react";

import { AccountFormScreen } from "../../components/account/AccountFormScreen";
import { DisplayNameField } from "../../components/account/DisplayNameField";
import { Card } from "../../components/layout/Card";
import { useSession } from "../../context/SessionContext";
import { useAccountForm } from "../../hooks/useAccountForm";
import { useUpdateProfile } from "../../hooks/useProfile";
import { LeaveWhenSaved } from "./LeaveWhenSaved";

const INTRO = {
	icon: "person-outline",
	title: "What should we call you?",
	message: "Your administrator sees this name. Case histories show your role.",
};

export function EditNameScreen() {
	const { user } = useSession();
	const [isSaved, setIsSaved] = useState(false);
	const form = useAccountForm({
		defaultValues: { displayName: user.displayName },
		action: useUpdateProfile(),
		onSuccess: () => setIsSaved(true),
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
			<LeaveWhenSaved isDirty={form.isDirty} isSaved={isSaved} />
		</AccountFormScreen>
	);
}
