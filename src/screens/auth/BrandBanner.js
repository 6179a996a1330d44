import { StyleSheet, View } from "react-native";
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { AppText } from "../../components/AppText";
import { useAppearance } from "../../context/AppearanceContext";
import { spacing } from "../../theme/metrics";
import { BrandMark } from "./BrandMark";

/** How far the content below the banner overlaps it. */
export const BANNER_OVERLAP = 44;

const MAIN_STREETS_PATH = "M-80 300H480M338-80V480";
const SIDE_STREETS_PATH =
	"M-80 60H480M-80 140H338M338 176H480M-80 220H338M-80 372H480M40-80V480M140 60V300M240-80V220M190 300V480M430-80V480";

/** A street plan that fades into the banner's colour towards the top. */
function StreetPlan({ colors }) {
	return (
		<View aria-hidden style={StyleSheet.absoluteFill}>
			<Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMax slice">
				<G fill="none" stroke={colors.ink} opacity={0.13} transform="rotate(-14 200 200)">
					<Path d={MAIN_STREETS_PATH} strokeWidth={18} />
					<Path d={SIDE_STREETS_PATH} strokeWidth={7} />
				</G>
			</Svg>
			<Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
				<Defs>
					<LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
						<Stop offset="0.15" stopColor={colors.primary} />
						<Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
					</LinearGradient>
				</Defs>
				<Rect width="100%" height="100%" fill="url(#fade)" />
			</Svg>
		</View>
	);
}

export function BrandBanner() {
	const { colors } = useAppearance();
	return (
		<View style={[styles.banner, { backgroundColor: colors.primary }]}>
			<StreetPlan colors={colors} />
			<View>
				<BrandMark width={92} color={colors.onPrimary} />
			</View>
			<AppText role="heading" variant="title" color="onPrimary" style={styles.name}>
				Kerbline
			</AppText>
			<AppText variant="secondaryStrong" color="onPrimary" isCentered>
				Abandoned vehicles, from report to removal
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	banner: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		padding: spacing.lg,
		paddingBottom: BANNER_OVERLAP + spacing.lg,
	},
	name: { marginTop: spacing.xs, fontSize: 32, lineHeight: 40 },
});
