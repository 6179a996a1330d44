import { AwaitingAssignmentScreen } from "./AwaitingAssignmentScreen";
import { SignInScreen } from "./SignInScreen";

export const SIGNED_OUT_ROUTES = { SignIn: SignInScreen };

export const UNASSIGNED_ROUTES = { AwaitingAssignment: AwaitingAssignmentScreen };
