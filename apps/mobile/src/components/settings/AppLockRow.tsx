import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { useLockState } from "../common/appLock/useAppLock";
import { ListRow } from "../common/lists/ListRow";

export function AppLockRow() {
  const { t } = useTranslation("appLock");
  const navigation = useNavigation();
  const { config } = useLockState();

  return (
    <ListRow
      icon={Lock}
      hue="violet"
      title={t("title")}
      subtitle={t(`summary.${config?.method ?? "none"}`)}
      onPress={() => navigation.navigate("AppLock")}
    />
  );
}
