import { useForm } from "react-hook-form";

import { Button } from "../../components/Button";
import { Callout } from "../../components/feedback/Callout";
import { FormField } from "../../components/forms/FormField";
import { Card } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { useSignIn } from "../../hooks/useSignIn";
import { getErrorMessage } from "../../messages/errors";
import { requireText } from "../../utils/forms";

const ERROR_MESSAGES = { unauthenticated: "The email or password is incorrect." };

export function SignInScreen() {
	const { control, handleSubmit, setFocus } = useForm({
		defaultValues: { email: "", password: "" },
	});
	const signIn = useSignIn();
	const submit = handleSubmit((credentials) => signIn.run(credentials));

	return (
		<Screen header={null} contentStyle={{ justifyContent: "center" }}>
			<Card>
				{signIn.error && (
					<Callout tone="error" message={getErrorMessage(signIn.error, ERROR_MESSAGES)} />
				)}
				<FormField
					control={control}
					name="email"
					label="Email"
					icon="mail-outline"
					rules={requireText("Enter your email")}
					inputMode="email"
					autoCapitalize="none"
					autoComplete="username"
					returnKeyType="next"
					onSubmitEditing={() => setFocus("password")}
				/>
				<FormField
					control={control}
					name="password"
					label="Password"
					icon="lock-closed-outline"
					rules={{ required: "Enter your password" }}
					isSecret
					autoComplete="current-password"
					returnKeyType="go"
					onSubmitEditing={submit}
				/>
				<Button label="Sign in" isLoading={signIn.isRunning} onPress={submit} />
			</Card>
		</Screen>
	);
}
