import { Button } from "../Button";
import { Callout } from "../feedback/Callout";
import { Screen } from "../layout/Screen";
import { ConnectionNotice } from "./ConnectionNotice";
import { Intro } from "./Intro";

/** The frame of a form from `useAccountForm`. Its error stays in view, above the button. */
export function AccountFormScreen({ title, intro, form, submitLabel, children }) {
	const footer = (
		<>
			{form.errorMessage && <Callout tone="error" message={form.errorMessage} />}
			<Button label={submitLabel} isLoading={form.isRunning} onPress={form.submit} />
		</>
	);
	return (
		<Screen title={title} footer={footer} offlineMessage="Offline. This needs a connection.">
			<ConnectionNotice message="This needs a connection." />
			{intro && <Intro {...intro} />}
			{children}
		</Screen>
	);
}
