import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "./Row";

/** Buttons of equal width, which stack when large text leaves them too little room. */
export function ButtonRow({ children }) {
	return (
		<Row gap="md" wraps>
			{Children.toArray(children).map((button) => (
				<View key={button.key} style={styles.cell}>
					{button}
				</View>
			))}
		</Row>
	);
}

const styles = StyleSheet.create({
	cell: { flexGrow: 1, minWidth: "45%" },
});
