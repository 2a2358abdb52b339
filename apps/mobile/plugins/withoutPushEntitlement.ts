import { type ConfigPlugin, withEntitlementsPlist } from "expo/config-plugins";

/** expo-notifications and expo-widgets always add `aps-environment`. Local reminders need none. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

export default withoutPushEntitlement;
