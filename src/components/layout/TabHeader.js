import { StyleSheet, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext";
import { radii, spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { HeaderBar } from "./HeaderBar";
import { Row } from "./Row";

/** The header of a tab. `dotTone` puts a dot before `subtitle`; `children` go below the title. */
export function TabHeader({ title, subtitle, dotTone, actions, children }) {
	const { colors } = useAppearance();
	return (
		<HeaderBar>
			<Row style={styles.row}>
				<View style={styles.titles}>
					<AppText
						role="heading"
						variant="title"
						maxFontSizeMultiplier={1.5}
						numberOfLines={1}
						adjustsFontSizeToFit
					>
						{title}
					</AppText>
					{subtitle ? (
						<Row>
							{dotTone && (
								<View style={[styles.dot, { backgroundColor: colors.tones[dotTone].text }]} />
							)}
							<AppText variant="secondary" color="textSecondary" style={styles.titles}>
								{subtitle}
							</AppText>
						</Row>
					) : null}
				</View>
				{actions}
			</Row>
			{children}
		</HeaderBar>
	);
}

const styles = StyleSheet.create({
	row: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
	titles: { flex: 1 },
	dot: { width: 7, height: 7, borderRadius: radii.pill },
});
