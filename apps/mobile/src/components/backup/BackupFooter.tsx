import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useTranslation } from "react-i18next";
import { BackupProgress } from "../common/backup/BackupProgress";
import type { BackupBrowserState } from "../common/backup/useBackupBrowser";
import { Button } from "../common/controls/Button";

type BackupFooterProps = { browser: BackupBrowserState; onUpload(): void };

export function BackupFooter({ browser: { operation, progress }, onUpload }: BackupFooterProps) {
  const { t } = useTranslation("backup");

  if (operation === "upload" || operation === "download") {
    return <BackupProgress operation={operation} progress={progress} />;
  }
  const isDeleting = operation === "delete";
  return (
    <Button
      icon={CloudUpload}
      label={t(isDeleting ? "progress.delete" : "upload.action")}
      isBusy={isDeleting}
      isDisabled={operation !== null}
      onPress={onUpload}
    />
  );
}
