import { CodeGenerator, type ConfigPlugin, withAppDelegate } from "expo/config-plugins";

/**
 * The widget's timeline is in the app group's `UserDefaults`, which iOS backs up by default. Only an
 * existing directory can be excluded, and this one can be absent at the first launch.
 */
const withAppGroupBackupExclusion: ConfigPlugin<{ groupIdentifier: string }> = (
  config,
  { groupIdentifier },
) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: `    if let containerURL = FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: "${groupIdentifier}") {
      var preferencesURL = containerURL.appendingPathComponent("Library/Preferences")
      try? FileManager.default.createDirectory(at: preferencesURL, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? preferencesURL.setResourceValues(resourceValues)
    }`,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      tag: "app-group-backup-exclusion",
      comment: "//",
    }).contents;
    return modConfig;
  });

export default withAppGroupBackupExclusion;
