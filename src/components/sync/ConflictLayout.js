import { StyleSheet } from "react-native";

import { spacing } from "../../theme/metrics";
import { AppText } from "../AppText";
import { IconTile } from "../IconTile";
import { Card } from "../layout/Card";
import { Screen } from "../layout/Screen";

/** The frame of a conflict screen. `subject` names the vehicle or the operation. */
export function ConflictLayout({ title, subject, message, footnote, footer, children }) {
	return (
		<Screen title={title} footer={footer}>
			<Card style={styles.introduction}>
				<IconTile icon="git-compare-outline" tone="warning" size={56} isRound />
				<AppText role="heading" variant="heading" isCentered>
					Updated by someone else
				</AppText>
				{subject ? (
					<AppText variant="secondaryStrong" isCentered>
						{subject}
					</AppText>
				) : null}
				<AppText color="textSecondary" isCentered>
					{message}
				</AppText>
			</Card>
			{children}
			{footnote ? (
				<AppText variant="secondary" color="textSecondary" isCentered>
					{footnote}
				</AppText>
			) : null}
		</Screen>
	);
}

const styles = StyleSheet.create({
	introduction: { alignItems: "center", gap: spacing.sm },
});
