import { format, isValid, parse } from "date-fns";
import { useState } from "react";
import { Button, Modal, StyleSheet, Text, TextInput, View } from "react-native";

import { clampDate } from "../../../src/adapters/clampDate";

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function FakeDateTimePicker({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
	const [text, setText] = useState(format(value, PATTERNS[mode]));

	// A system picker changes only the date or only the time of `value`.
	const parsed =
		mode === "date"
			? parse(`${text} ${format(value, PATTERNS.time)}`, "yyyy-MM-dd HH:mm", value)
			: parse(text, PATTERNS.time, value);

	function confirm() {
		onConfirm(clampDate(parsed, minimumDate, maximumDate));
	}

	return (
		<Modal transparent onRequestClose={onCancel}>
			<View style={styles.backdrop}>
				<View style={styles.dialog}>
					<Text>{`System ${mode} picker (${PATTERNS[mode].toUpperCase()})`}</Text>
					<TextInput
						accessibilityLabel="Picker value"
						value={text}
						onChangeText={setText}
						style={styles.input}
					/>
					<Button title="Set value" color="#0056F4" disabled={!isValid(parsed)} onPress={confirm} />
					<Button title="Dismiss picker" color="#6D6359" onPress={onCancel} />
				</View>
			</View>
		</Modal>
	);
}

const styles = StyleSheet.create({
	backdrop: { flex: 1, justifyContent: "center", padding: 32, backgroundColor: "#00000080" },
	dialog: { gap: 12, padding: 20, borderRadius: 20, backgroundColor: "#FFFFFF" },
	input: { padding: 12, borderWidth: 1, borderRadius: 8, fontSize: 20, textAlign: "center" },
});
