import { Pressable, StyleSheet } from "react-native";

/** A pressable that shows that it is pressed. */
export function Touchable({ role = "button", style, pressedStyle = styles.pressed, ...props }) {
	return (
		<Pressable role={role} style={({ pressed }) => [style, pressed && pressedStyle]} {...props} />
	);
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.6 },
});
