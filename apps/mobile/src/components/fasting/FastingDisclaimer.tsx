import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banner } from "../common/display/Banner";

export function FastingDisclaimer() {
  const { t } = useTranslation("fasting");
  const navigation = useNavigation();

  return (
    <Banner
      message={t("disclaimer.message")}
      action={{ label: t("disclaimer.support"), onPress: () => navigation.navigate("Support") }}
    />
  );
}
