import { useNavigation } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import { useTranslation } from "react-i18next";
import { ListRow } from "../lists/ListRow";
import { usePassphraseStatus } from "./usePassphraseStatus";

export function PassphraseRow() {
  const { t } = useTranslation("dataTransfer");
  const navigation = useNavigation();
  const status = usePassphraseStatus();

  return (
    <ListRow
      icon={KeyRound}
      hue="violet"
      title={t("passphrase.title")}
      subtitle={t(`passphrase.status.${status}`)}
      onPress={() => navigation.navigate("Passphrase")}
    />
  );
}
