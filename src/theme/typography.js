/** Each weight is its own family, because Android does not map `fontWeight` to a loaded font. */
export const fonts = {
	regular: "Inter_400Regular",
	semiBold: "Inter_600SemiBold",
	bold: "Inter_700Bold",
	extraBold: "Inter_800ExtraBold",
};

export const textVariants = {
	title: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
	heading: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
	subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
	button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
	rowTitle: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
	body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
	secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
	secondaryStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
	badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
	label: {
		fontFamily: fonts.bold,
		fontSize: 11,
		lineHeight: 15,
		letterSpacing: 0.8,
		textTransform: "uppercase",
	},
};
