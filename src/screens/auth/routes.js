import { AcceptInviteScreen } from "./AcceptInviteScreen";
import { AwaitingAssignmentScreen } from "./AwaitingAssignmentScreen";
import { ForgotPasswordScreen } from "./ForgotPasswordScreen";
import { ResetPasswordScreen } from "./ResetPasswordScreen";
import { SignInScreen } from "./SignInScreen";

export const SIGNED_OUT_ROUTES = { SignIn: SignInScreen };

export const UNASSIGNED_ROUTES = { AwaitingAssignment: AwaitingAssignmentScreen };

/** A link from an email can open these whoever is signed in. */
export const PUBLIC_ROUTES = {
	AcceptInvite: AcceptInviteScreen,
	ForgotPassword: ForgotPasswordScreen,
	ResetPassword: ResetPasswordScreen,
};
