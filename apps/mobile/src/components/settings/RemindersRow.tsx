import { useNavigation } from "@react-navigation/native";
import {
  selectIsPermissionDenied,
  selectReminderCount,
} from "@ringlet/store/reminders/reminderSelectors";
import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { ListRow } from "../common/lists/ListRow";

export function RemindersRow() {
  const { t } = useTranslation("reminders");
  const navigation = useNavigation();
  const count = useAppSelector(selectReminderCount);
  const isPermissionDenied = useAppSelector(selectIsPermissionDenied);
  const offText = t(isPermissionDenied ? "summary.denied" : "summary.off");

  return (
    <ListRow
      icon={Bell}
      title={t("title")}
      subtitle={count > 0 ? t("summary.on", { count }) : offText}
      onPress={() => navigation.navigate("Reminders")}
    />
  );
}
