import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { MAX_SHORT_TEXT_LENGTH, MAX_TEXT_LENGTH } from "../../domain/records";
import { spacing } from "../../theme/metrics";
import { fonts } from "../../theme/typography";
import { IconButton } from "../IconButton";
import { Field } from "./Field";
import { InputFrame } from "./InputFrame";

/** Other props, and `ref`, go to the TextInput. `isSecret` hides the text and adds a reveal button. */
export function TextField({
	label,
	hint,
	error,
	icon,
	trailing,
	isSecret,
	multiline,
	value,
	onFocus,
	onBlur,
	style,
	inputStyle,
	...inputProps
}) {
	const { colors, isDark } = useAppearance();
	const [isFocused, setIsFocused] = useState(false);
	const [isRevealed, setIsRevealed] = useState(false);

	return (
		<Field label={label} hint={hint} error={error} style={style}>
			<InputFrame icon={icon} isFocused={isFocused} hasError={Boolean(error)}>
				<TextInput
					aria-label={label}
					aria-invalid={Boolean(error)}
					accessibilityHint={error || hint}
					value={value ?? ""}
					multiline={multiline}
					maxLength={multiline ? MAX_TEXT_LENGTH : MAX_SHORT_TEXT_LENGTH}
					maxFontSizeMultiplier={2}
					secureTextEntry={isSecret && !isRevealed}
					{...(isSecret && { autoCapitalize: "none", autoCorrect: false })}
					keyboardAppearance={isDark ? "dark" : "light"}
					placeholderTextColor={colors.textSecondary}
					onFocus={(event) => {
						setIsFocused(true);
						onFocus?.(event);
					}}
					onBlur={(event) => {
						setIsFocused(false);
						onBlur?.(event);
					}}
					style={[styles.input, multiline && styles.multiline, { color: colors.text }, inputStyle]}
					{...inputProps}
				/>
				{isSecret && (
					<IconButton
						icon={isRevealed ? "eye-off-outline" : "eye-outline"}
						label={isRevealed ? "Hide characters" : "Show characters"}
						color="textSecondary"
						onPress={() => setIsRevealed(!isRevealed)}
					/>
				)}
				{trailing}
			</InputFrame>
		</Field>
	);
}

const styles = StyleSheet.create({
	input: {
		flex: 1,
		minWidth: 0,
		padding: spacing.md,
		fontFamily: fonts.regular,
		fontSize: 16,
	},
	multiline: { minHeight: 96, textAlignVertical: "top" },
});
