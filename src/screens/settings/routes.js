import { ChangePasswordScreen } from "./ChangePasswordScreen";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { EditNameScreen } from "./EditNameScreen";

export const SETTINGS_ROUTES = {
	EditName: EditNameScreen,
	ChangePassword: ChangePasswordScreen,
	DeleteAccount: DeleteAccountScreen,
};
