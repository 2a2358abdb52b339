import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../common/display/AppText";
import { Screen } from "../common/layout/Screen";
import { ScrollContent } from "../common/layout/ScrollContent";
import { StackHeader } from "../common/layout/StackHeader";
import { RegionContacts } from "../common/support/RegionContacts";
import { useDeviceSupportRegion } from "../common/support/useDeviceSupportRegion";
import { RegionPicker } from "./RegionPicker";

export function SupportPage() {
  const { t } = useTranslation("support");
  const deviceRegion = useDeviceSupportRegion();
  const [region, setRegion] = useState(deviceRegion);

  return (
    <Screen header={<StackHeader title={t("title")} />}>
      <ScrollContent>
        <View className="gap-1 px-0.5">
          <AppText role="heading" variant="title">
            {t("heading")}
          </AppText>
          <AppText tone="textSecondary">{t("disclaimer")}</AppText>
        </View>
        <RegionPicker value={region} onChange={setRegion} />
        <RegionContacts region={region} />
        <AppText variant="caption" tone="textSecondary" className="px-0.5">
          {t("accuracyNote")}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
