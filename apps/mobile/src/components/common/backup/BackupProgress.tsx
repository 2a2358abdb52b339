import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TransferProgress } from "../dataTransfer/TransferProgress";
import { AppText } from "../display/AppText";

type BackupProgressProps = { operation: "upload" | "download"; progress: number };

export function BackupProgress({ operation, progress }: BackupProgressProps) {
  const { t } = useTranslation("backup");
  const label = t(`progress.${operation}`);

  return (
    <View className="px-1">
      <AppText aria-hidden variant="caption" tone="textSecondary" className="text-center">
        {label}
      </AppText>
      <TransferProgress label={label} progress={progress} />
    </View>
  );
}
