import { useFormState } from "react-hook-form";

import { DiscardGuard } from "./DiscardGuard";

/** A DiscardGuard with its own subscription to `control`, so typing does not render the screen. */
export function FormDiscardGuard({ control, isEnabled }) {
	const { isDirty } = useFormState({ control });
	return <DiscardGuard isActive={isDirty && isEnabled} />;
}
