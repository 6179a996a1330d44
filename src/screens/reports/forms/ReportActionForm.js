import { useNavigation } from "@react-navigation/native";

import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Callout } from "../../../components/feedback/Callout";
import { OnlineButton } from "../../../components/feedback/OnlineButton";
import { DiscardGuard } from "../../../components/forms/DiscardGuard";
import { Screen } from "../../../components/layout/Screen";
import { getErrorMessage } from "../../../messages/errors";

/** True from submission until the screen leaves, when changes to the report are the user's own. */
export function isActionSettling({ formState: { isSubmitting, isSubmitSuccessful } }, action) {
	return isSubmitting || (isSubmitSuccessful && !action.error);
}

/**
 * The frame of a screen that takes one action on a report. `onSubmit(values)` resolves with the
 * result of `action.run`. `blocker` is the reason why the action is no longer possible, if any.
 */
export function ReportActionForm({
	title,
	form,
	action,
	blocker,
	warning,
	hasUnsavedInput,
	worksOffline,
	buttonProps,
	onSubmit,
	onSuccess,
	children,
}) {
	const navigation = useNavigation();
	const isSettling = isActionSettling(form, action);
	const actionError = action.error && getErrorMessage(action.error);
	const errorMessage = isSettling ? null : (blocker ?? actionError);
	const SubmitButton = worksOffline ? Button : OnlineButton;

	async function submitValues(values) {
		const { isSuccess, result } = await onSubmit(values);
		if (!isSuccess) return;
		if (onSuccess) onSuccess(result);
		else navigation.goBack();
	}

	const footer = (
		<>
			{errorMessage && <Callout tone="error" message={errorMessage} />}
			{warning && !errorMessage && (
				<AppText variant="secondaryStrong" color="warning" isCentered>
					{warning}
				</AppText>
			)}
			<SubmitButton
				isLoading={isSettling}
				isDisabled={Boolean(blocker) && !isSettling}
				onPress={form.handleSubmit(submitValues)}
				{...buttonProps}
			/>
		</>
	);

	return (
		<Screen title={title} footer={footer} offlineMessage={worksOffline ? undefined : "Offline"}>
			{children}
			<DiscardGuard isActive={hasUnsavedInput && !isSettling} />
		</Screen>
	);
}
