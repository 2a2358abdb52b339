import { useNavigation } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import { useTranslation } from "react-i18next";
import { usePassphraseStatus } from "../common/dataTransfer/usePassphraseStatus";
import { ListRow } from "../common/lists/ListRow";

export function EncryptionRow() {
  const { t } = useTranslation("backup");
  const navigation = useNavigation();
  const status = usePassphraseStatus();

  return (
    <ListRow
      icon={KeyRound}
      hue="violet"
      title={t(`encryption.${status}.title`)}
      subtitle={t(`encryption.${status}.subtitle`)}
      onPress={() => navigation.navigate("Passphrase")}
    />
  );
}
