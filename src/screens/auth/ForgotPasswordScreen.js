import { AccountFormScreen } from "../../components/account/AccountFormScreen";
import { EmailField } from "../../components/account/EmailField";
import { Button } from "../../components/Button";
import { Card } from "../../components/layout/Card";
import { useAccountForm } from "../../hooks/account/useAccountForm";
import { useRequestPasswordReset } from "../../hooks/account/useSignIn";

const INTRO = {
	icon: "key-outline",
	title: "Reset it by email",
	message: "We'll send you a link and a code to choose a new password.",
};

export function ForgotPasswordScreen({ navigation, route }) {
	const form = useAccountForm({
		defaultValues: { email: route.params?.email ?? "" },
		action: useRequestPasswordReset(),
		onSuccess: ({ email }) => navigation.navigate("ResetPassword", { email: email.trim() }),
	});

	return (
		<AccountFormScreen title="Forgot password" intro={INTRO} form={form} submitLabel="Send email">
			<Card>
				<EmailField control={form.control} returnKeyType="send" onSubmitEditing={form.submit} />
			</Card>
			<Button
				label="I already have a code"
				variant="text"
				isCompact
				onPress={() => navigation.navigate("ResetPassword")}
			/>
		</AccountFormScreen>
	);
}
