const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions launchOptions[^{]*\{\n/;

const EXCLUSION = `    var documentsFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var withoutBackup = URLResourceValues()
    withoutBackup.isExcludedFromBackup = true
    try? documentsFolder.setResourceValues(withoutBackup)

`;

/** Keeps the patient's records and photos out of iOS backups. Expo has no call for it, so the app delegate does it. */
module.exports = (config) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (contents.includes(EXCLUSION)) return project;
    if (!LAUNCH.test(contents)) throw new Error('The app delegate has no launch method to turn backups off in');
    project.modResults.contents = contents.replace(LAUNCH, (opening) => opening + EXCLUSION);
    return project;
  });
