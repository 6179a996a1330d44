import isEqual from "fast-deep-equal";
import { useState } from "react";

import { useAdapters } from "../../context/ServicesContext";
import { EDITABLE_FIELDS } from "../../domain/records";
import { pickFields } from "../../utils/objects";
import { useOperation } from "./useOperations";
import { useSaveOperation } from "./useSaveOperation";

export function pickPlan(operation) {
	return pickFields(operation, EDITABLE_FIELDS.operation);
}

/**
 * Creates an operation, or edits the one with `operationId`. `base` is the server copy on which the
 * edit began, so a delta never advances the version that is sent. `conflict` is
 * `{base, mine, theirs}` once the server has a different plan. Saves resolve as `useAction` does.
 */
export function useOperationEditor(operationId) {
	const { createId } = useAdapters();
	const [id] = useState(() => operationId ?? createId());
	const operation = useOperation(id);
	const [base, setBase] = useState(operation);
	const [conflict, setConflict] = useState(null);
	const action = useSaveOperation({ successMessage: "Operation saved", showsErrorToast: false });

	async function saveOnBase(plan, currentBase) {
		const attempt = await action.run({ id, version: currentBase?.version, ...plan });
		const { error } = attempt;
		if (error?.code !== "version_conflict") {
			setConflict(null);
			return attempt;
		}

		const theirs = error.currentRecord;
		// A start or an outcome advances the version too. There is nothing to choose then, nor when
		// both sides made the same change.
		const agreedPlans = [pickPlan(currentBase ?? theirs), plan];
		if (agreedPlans.some((agreedPlan) => isEqual(agreedPlan, pickPlan(theirs)))) {
			setBase(theirs);
			return saveOnBase(plan, theirs);
		}
		setConflict({ base: currentBase, mine: plan, theirs });
		return attempt;
	}

	return {
		id,
		operation,
		base,
		conflict,
		isSaving: action.isRunning,
		savePlan: (plan) => saveOnBase(plan, base),
		resolveConflict(plan) {
			setBase(conflict.theirs);
			return saveOnBase(plan, conflict.theirs);
		},
	};
}
