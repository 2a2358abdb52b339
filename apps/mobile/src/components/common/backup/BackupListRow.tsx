import { describeBackupSize, describeBackupTime } from "@ringlet/i18n/describeBackup";
import { joinDetails } from "@ringlet/i18n/joinDetails";
import type { BackupMetadata } from "@ringlet/platform/backupStore";
import FileLock from "lucide-react-native/icons/file-lock";
import FileText from "lucide-react-native/icons/file-text";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../hooks/useFormatters";
import { IconButton } from "../controls/IconButton";
import { ListRow } from "../lists/ListRow";

type BackupListRowProps = {
  backup: BackupMetadata;
  isDisabled: boolean;
  onSelect(backup: BackupMetadata): void;
  onDelete?(backup: BackupMetadata): void;
};

export function BackupListRow({ backup, isDisabled, onSelect, onDelete }: BackupListRowProps) {
  const { t } = useTranslation("backup");
  const formatters = useFormatters();
  const dateTime = describeBackupTime(backup.createdAt, formatters);

  return (
    <ListRow
      icon={backup.encrypted ? FileLock : FileText}
      hue={backup.encrypted ? "green" : "teal"}
      title={dateTime}
      subtitle={joinDetails(
        describeBackupSize(backup.sizeBytes, formatters),
        t(backup.encrypted ? "encrypted" : "notEncrypted"),
      )}
      onPress={isDisabled ? undefined : () => onSelect(backup)}
      trailing={
        onDelete && (
          <IconButton
            variant="plain"
            icon={Trash}
            label={t("delete.label", { dateTime })}
            isDisabled={isDisabled}
            onPress={() => onDelete(backup)}
          />
        )
      }
    />
  );
}
