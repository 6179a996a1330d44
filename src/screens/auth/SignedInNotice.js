import { Callout } from "../../components/feedback/Callout";
import { useSession } from "../../context/SessionContext";

/** For a form that replaces the current session. */
export function SignedInNotice() {
	const { user } = useSession();
	if (!user) return null;
	return (
		<Callout
			title={`You're signed in as ${user.displayName}`}
			message="Continuing switches to the account that the email was sent to. Unsent changes stay on this phone."
		/>
	);
}
