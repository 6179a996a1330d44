import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ConnectionNotice } from "../../components/account/ConnectionNotice";
import { EmailField } from "../../components/account/EmailField";
import { PasswordField } from "../../components/account/PasswordField";
import { Button } from "../../components/Button";
import { Callout } from "../../components/feedback/Callout";
import { Card } from "../../components/layout/Card";
import { ListCard } from "../../components/layout/ListCard";
import { ListRow } from "../../components/layout/ListRow";
import { Screen } from "../../components/layout/Screen";
import { useAppearance } from "../../context/AppearanceContext";
import { useSession } from "../../context/SessionContext";
import { useAccountForm } from "../../hooks/account/useAccountForm";
import { useSignIn } from "../../hooks/account/useSignIn";
import { SESSION_END_MESSAGES } from "../../messages/account";
import { spacing } from "../../theme/metrics";
import { BANNER_OVERLAP, BrandBanner } from "./BrandBanner";

const MESSAGES = {
	unauthenticated: "The email or password is incorrect.",
	rate_limit_exceeded: "Too many attempts. Wait 15 minutes, or reset your password.",
};

function SessionEndNotice() {
	const { endReason } = useSession();
	if (!endReason) return null;
	const text = SESSION_END_MESSAGES[endReason] ?? SESSION_END_MESSAGES.unauthenticated;
	return <Callout tone="warning" {...text} />;
}

export function SignInScreen({ navigation }) {
	const { colors } = useAppearance();
	const { top } = useSafeAreaInsets();
	const isFocused = useIsFocused();
	const form = useAccountForm({
		defaultValues: { email: "", password: "" },
		action: useSignIn(),
		messages: MESSAGES,
	});
	const statusBarFill = <View style={{ height: top, backgroundColor: colors.primary }} />;

	return (
		<Screen header={statusBarFill} bounces={false} contentStyle={styles.content}>
			{isFocused && <StatusBar style="light" />}
			<BrandBanner />
			<View style={styles.cards}>
				<Card>
					<SessionEndNotice />
					<ConnectionNotice message="Signing in needs a connection." />
					<EmailField
						control={form.control}
						returnKeyType="next"
						submitBehavior="submit"
						onSubmitEditing={() => form.setFocus("password")}
					/>
					<PasswordField
						control={form.control}
						name="password"
						label="Password"
						onSubmitEditing={form.submit}
					/>
					{form.errorMessage && <Callout tone="error" message={form.errorMessage} />}
					<View style={styles.actions}>
						<Button label="Sign in" isLoading={form.isRunning} onPress={form.submit} />
						<Button
							label="Forgot your password?"
							variant="text"
							isCompact
							onPress={() =>
								navigation.navigate("ForgotPassword", { email: form.getValues("email") })
							}
						/>
					</View>
				</Card>
				<ListCard>
					<ListRow
						icon="mail-open-outline"
						title="Accept an invite"
						subtitle="New here? Use the code in your email"
						onPress={() => navigation.navigate("AcceptInvite")}
					/>
				</ListCard>
			</View>
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { padding: 0, gap: 0 },
	cards: {
		gap: spacing.md,
		marginTop: -BANNER_OVERLAP,
		paddingHorizontal: spacing.lg,
		paddingBottom: spacing.xl,
	},
	actions: { gap: spacing.xs, marginTop: spacing.xs, marginBottom: -spacing.sm },
});
