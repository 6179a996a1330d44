import { AccountFormScreen } from "../../components/account/AccountFormScreen";
import { PasswordField } from "../../components/account/PasswordField";
import { Button } from "../../components/Button";
import { Card } from "../../components/layout/Card";
import { useAccountForm } from "../../hooks/account/useAccountForm";
import { useResetPassword } from "../../hooks/account/useSignIn";
import { CodeField } from "./CodeField";
import { SignedInNotice } from "./SignedInNotice";

const INVALID_CODE_MESSAGE = "This code is wrong, has expired or has been used. Get a new one";

const MESSAGES = { invalid_code: INVALID_CODE_MESSAGE, string_too_long: INVALID_CODE_MESSAGE };

const CODE_INTRO = {
	icon: "key-outline",
	title: "Choose a new password",
	message: "You'll be signed in here, and signed out on other phones.",
};

function createMailIntro(email) {
	return {
		icon: "mail-unread-outline",
		title: "Check your email",
		message: `If ${email} has an account, a link and a code are on their way. They work for one hour.`,
	};
}

export function ResetPasswordScreen({ navigation, route }) {
	const { code = "", email } = route.params ?? {};
	const form = useAccountForm({
		defaultValues: { resetCode: code, password: "" },
		action: useResetPassword(),
		messages: MESSAGES,
	});

	return (
		<AccountFormScreen
			title="Reset password"
			intro={email ? createMailIntro(email) : CODE_INTRO}
			form={form}
			submitLabel="Save password"
		>
			<SignedInNotice />
			<Card>
				<CodeField
					control={form.control}
					name="resetCode"
					label="Reset code"
					linkCode={code}
					onSubmitEditing={() => form.setFocus("password")}
				/>
				<PasswordField
					control={form.control}
					name="password"
					label="New password"
					isNew
					onSubmitEditing={form.submit}
				/>
			</Card>
			<Button
				label="Get a new code"
				variant="text"
				isCompact
				onPress={() => navigation.popTo("ForgotPassword", { email })}
			/>
		</AccountFormScreen>
	);
}
