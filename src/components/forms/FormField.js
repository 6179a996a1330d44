import { useController } from "react-hook-form";

import { TextField } from "./TextField";

/** Connects a field component (TextField unless `as` names another) to react-hook-form. */
export function FormField({ as: Component = TextField, control, name, rules, ...props }) {
	const { field, fieldState } = useController({ control, name, rules });
	const { ref, value, onChange, onBlur } = field;
	const handlers = Component === TextField ? { onChangeText: onChange, onBlur } : { onChange };
	return (
		<Component ref={ref} value={value} error={fieldState.error?.message} {...handlers} {...props} />
	);
}
