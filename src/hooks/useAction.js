import { useRef, useState } from "react";

import { useAdapters } from "../context/ServicesContext";
import { getErrorMessage } from "../messages/errors";
import { showErrorToast, showSuccessToast } from "../utils/toasts";

/**
 * Runs a user's action with feedback. `run` resolves with `{isSuccess, result, error}` and never
 * rejects. It ignores a second tap while the first is running.
 * `showsErrorToast: false` is for screens that show `error` themselves.
 */
export function useAction(perform, { successMessage, errorMessages, showsErrorToast = true } = {}) {
	const { haptics } = useAdapters();
	const [state, setState] = useState({ isRunning: false, error: null });
	const isRunningRef = useRef(false);

	async function run(...args) {
		if (isRunningRef.current) return { isSuccess: false };
		isRunningRef.current = true;
		setState({ isRunning: true, error: null });
		try {
			const result = await perform(...args);
			setState({ isRunning: false, error: null });
			haptics.notifySuccess();
			if (successMessage) showSuccessToast(successMessage);
			return { isSuccess: true, result };
		} catch (error) {
			setState({ isRunning: false, error });
			haptics.notifyError();
			if (showsErrorToast) showErrorToast(getErrorMessage(error, errorMessages));
			return { isSuccess: false, error };
		} finally {
			isRunningRef.current = false;
		}
	}

	return { ...state, run };
}
