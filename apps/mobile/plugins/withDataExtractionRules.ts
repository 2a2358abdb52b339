import { cp } from "node:fs/promises";
import path from "node:path";
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from "expo/config-plugins";

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, "plugins/dataExtractionRules.xml"),
        path.join(platformProjectRoot, "app/src/main/res/xml/data_extraction_rules.xml"),
      );
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });

/** On Android 12 and later, `allowBackup: false` does not disable device-to-device transfer. */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withRulesAttribute(withRulesResource(config));

export default withDataExtractionRules;
