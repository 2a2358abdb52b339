import { useNavigation } from "@react-navigation/native";
import { describeBackupTime } from "@ringlet/i18n/describeBackup";
import { selectLastBackupAt } from "@ringlet/store/backup/backupSelectors";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { ListRow } from "../common/lists/ListRow";

export function BackupRow() {
  const { t } = useTranslation("backup");
  const navigation = useNavigation();
  const formatters = useFormatters();
  const lastBackupAt = useAppSelector(selectLastBackupAt);
  const subtitle = lastBackupAt
    ? t("settingsRow.last", { dateTime: describeBackupTime(lastBackupAt, formatters) })
    : t("settingsRow.never");

  return (
    <ListRow
      icon={CloudUpload}
      hue="teal"
      title={t("title")}
      subtitle={subtitle}
      onPress={() => navigation.navigate("Backup")}
    />
  );
}
