import { describeSupportRegion } from "@ringlet/i18n/describeSupportContact";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../display/AppText";
import { RegionContacts } from "./RegionContacts";
import { useDeviceSupportRegion } from "./useDeviceSupportRegion";

/** The contacts of the device's region. It names the region, since the user may be elsewhere. */
export function SupportContacts() {
  const { t } = useTranslation("support");
  const region = useDeviceSupportRegion();

  return (
    <View className="gap-2">
      {region && (
        <AppText variant="caption" tone="textSecondary" className="px-0.5">
          {t("region.caption", { name: describeSupportRegion(region) })}
        </AppText>
      )}
      <RegionContacts region={region} />
    </View>
  );
}
