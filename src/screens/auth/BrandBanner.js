import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { AppText } from "../../components/AppText";
import { useAppearance } from "../../context/AppearanceContext";
import { spacing } from "../../theme/metrics";
import { BrandMark } from "./BrandMark";

/** How far the content below the banner overlaps it. */
export const BANNER_OVERLAP = 44;

const MAIN_STREETS_PATH = "M-20 286 440 214M292 400 420 60M96 400-20 96";
const SIDE_STREETS_PATH =
	"M-20 190 44 180 66 272M420 150 352 132 322 232M-20 344 440 284M180 400 160 258M236 246 254 400";

export function BrandBanner() {
	const { colors } = useAppearance();
	return (
		<View style={[styles.banner, { backgroundColor: colors.primary }]}>
			<View aria-hidden style={StyleSheet.absoluteFill}>
				<Svg width="100%" height="100%" viewBox="0 0 400 340" preserveAspectRatio="xMidYMax slice">
					<G fill="none" stroke={colors.ink} opacity={0.12} strokeLinejoin="round">
						<Path d={MAIN_STREETS_PATH} strokeWidth={16} />
						<Path d={SIDE_STREETS_PATH} strokeWidth={7} />
					</G>
				</Svg>
			</View>
			<BrandMark width={92} color={colors.onPrimary} />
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
