import { AccountFormScreen } from "../../components/account/AccountFormScreen";
import { DisplayNameField } from "../../components/account/DisplayNameField";
import { PasswordField } from "../../components/account/PasswordField";
import { DiscardGuard } from "../../components/forms/DiscardGuard";
import { Card } from "../../components/layout/Card";
import { useSession } from "../../context/SessionContext";
import { useAccountForm } from "../../hooks/account/useAccountForm";
import { useAcceptInvite } from "../../hooks/account/useSignIn";
import { CodeField } from "./CodeField";
import { SignedInNotice } from "./SignedInNotice";

const INVALID_CODE_MESSAGE =
	"This code is wrong, has expired or has been used. Sign in if you've used it, or ask for a new invite";

const MESSAGES = { invalid_code: INVALID_CODE_MESSAGE, string_too_long: INVALID_CODE_MESSAGE };

const NEW_ACCOUNT_INTRO = {
	icon: "mail-open-outline",
	title: "Welcome to Kerbline",
	message: "Set up your account with the code from your invite email.",
};

function createJoinIntro({ email }) {
	return {
		icon: "mail-open-outline",
		title: "Join your area",
		message: `Enter the code that was sent to ${email}, and confirm your password.`,
	};
}

export function AcceptInviteScreen({ route }) {
	const { user } = useSession();
	const linkCode = route.params?.code ?? "";
	// A user without an area joins with the account that they have.
	const isJoining = Boolean(user) && !user.areaId;
	const form = useAccountForm({
		defaultValues: {
			inviteCode: linkCode,
			displayName: isJoining ? user.displayName : "",
			password: "",
		},
		action: useAcceptInvite(),
		messages: MESSAGES,
	});

	return (
		<AccountFormScreen
			title="Accept an invite"
			intro={isJoining ? createJoinIntro(user) : NEW_ACCOUNT_INTRO}
			form={form}
			submitLabel="Accept invite"
		>
			{!isJoining && <SignedInNotice />}
			<Card>
				<CodeField
					control={form.control}
					name="inviteCode"
					label="Invite code"
					linkCode={linkCode}
					onSubmitEditing={() => form.setFocus(isJoining ? "password" : "displayName")}
				/>
				{!isJoining && (
					<DisplayNameField
						control={form.control}
						returnKeyType="next"
						submitBehavior="submit"
						onSubmitEditing={() => form.setFocus("password")}
					/>
				)}
				<PasswordField
					control={form.control}
					name="password"
					label={isJoining ? "Your password" : "Choose a password"}
					isNew={!isJoining}
					onSubmitEditing={form.submit}
				/>
			</Card>
			<DiscardGuard isActive={form.isDirty} />
		</AccountFormScreen>
	);
}
