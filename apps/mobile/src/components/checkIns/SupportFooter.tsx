import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../common/controls/Button";
import { AppText } from "../common/display/AppText";
import { SectionHeading } from "../common/layout/SectionHeading";
import { SupportContacts } from "../common/support/SupportContacts";

export const SupportFooter = memo(function SupportFooter() {
  const { t } = useTranslation("checkIns");
  const navigation = useNavigation();

  return (
    <View className="mt-2 gap-3">
      <SectionHeading title={t("support.title")} />
      <AppText tone="textSecondary" className="px-0.5">
        {t("support.disclaimer")}
      </AppText>
      <SupportContacts />
      <Button
        variant="plain"
        label={t("support.otherRegions")}
        onPress={() => navigation.navigate("Support")}
      />
    </View>
  );
});
