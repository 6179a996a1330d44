import { IconButton } from "../IconButton";
import { TextField } from "./TextField";

export function SearchField({ placeholder, value, onChangeText, style }) {
	return (
		<TextField
			aria-label="Search"
			icon="search"
			placeholder={placeholder}
			value={value}
			onChangeText={onChangeText}
			autoCapitalize="none"
			autoCorrect={false}
			returnKeyType="search"
			style={style}
			trailing={
				value ? (
					<IconButton
						icon="close-circle"
						label="Clear search"
						color="textSecondary"
						onPress={() => onChangeText("")}
					/>
				) : null
			}
		/>
	);
}
