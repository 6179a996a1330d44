const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const BACKUP_EXCLUSION = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsValues)`;

/** Excludes the document directory, which holds case media, from iCloud and computer backups. */
module.exports = function withIosBackupExclusion(config) {
	return withAppDelegate(config, (delegateConfig) => {
		delegateConfig.modResults.contents = CodeGenerator.mergeContents({
			src: delegateConfig.modResults.contents,
			newSrc: BACKUP_EXCLUSION,
			tag: "kerbline-backup-exclusion",
			anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
			offset: 0,
			comment: "//",
		}).contents;
		return delegateConfig;
	});
};
