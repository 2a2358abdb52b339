import { useNavigation } from "@react-navigation/native";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { ListRow } from "../common/lists/ListRow";

export function PrivacyRow() {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();

  return (
    <ListRow
      icon={ShieldCheck}
      hue="green"
      title={t("privacy.title")}
      subtitle={t("privacy.summary")}
      onPress={() => navigation.navigate("Privacy")}
    />
  );
}
