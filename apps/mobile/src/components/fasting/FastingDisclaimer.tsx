import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banner } from "../common/display/Banner";

export function FastingDisclaimer({ variant }: { variant: "full" | "short" }) {
  const { t } = useTranslation("fasting");
  const navigation = useNavigation();

  return (
    <Banner
      message={t(`disclaimer.${variant}`)}
      action={{ label: t("disclaimer.support"), onPress: () => navigation.navigate("Support") }}
    />
  );
}
