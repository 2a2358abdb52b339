import { useTranslation } from "react-i18next";
import { TransferProgress } from "../dataTransfer/TransferProgress";
import { AppText } from "../display/AppText";
import { Card } from "../layout/Card";

type BackupProgressProps = { operation: "upload" | "download"; progress: number };

export function BackupProgress({ operation, progress }: BackupProgressProps) {
  const { t } = useTranslation("backup");
  const label = t(`progress.${operation}`);

  return (
    <Card className="px-4 pt-3">
      <AppText aria-hidden variant="control" className="-mb-1">
        {label}
      </AppText>
      <TransferProgress label={label} progress={progress} />
    </Card>
  );
}
