module.exports = {
	name: "Kerbline",
	slug: "kerbline",
	scheme: "kerbline",
	platforms: ["ios", "android", "web"],
	userInterfaceStyle: "automatic",
};
