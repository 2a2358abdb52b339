import { useFocusEffect, useNavigation } from "@react-navigation/native";
import {
  loadPassphraseStatus,
  type PassphraseStatus,
} from "@ringlet/store/dataTransfer/passphraseThunks";
import KeyRound from "lucide-react-native/icons/key-round";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../hooks/storeHooks";
import { ListRow } from "../common/lists/ListRow";

export function EncryptionRow() {
  const { t } = useTranslation("backup");
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<PassphraseStatus | null>(null);
  useFocusEffect(
    useCallback(() => void dispatch(loadPassphraseStatus()).then(setStatus), [dispatch]),
  );

  if (!status) return null;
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
