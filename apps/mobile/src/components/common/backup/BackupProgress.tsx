import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { useTheme } from "../../../theme/ThemeScope";
import { AppText } from "../display/AppText";
import { useAnnouncement } from "../display/useAnnouncement";
import { Card } from "../layout/Card";
import { ProgressBar } from "../progress/ProgressBar";

type BackupProgressProps = { operation: "upload" | "download" | "delete"; progress: number };

export function BackupProgress({ operation, progress }: BackupProgressProps) {
  const { t } = useTranslation("backup");
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const label = t(`progress.${operation}`);
  const isTransfer = operation !== "delete";
  useAnnouncement(label);

  return (
    <Card accessible className="mx-4 mb-2 gap-2 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <ActivityIndicator aria-hidden color={colors.accentText} />
        <AppText variant="caption" className="flex-1">
          {label}
        </AppText>
        {isTransfer && (
          <AppText variant="caption" tone="textSecondary">
            {t("progress.percent", { percent: formatNumber(Math.floor(100 * progress)) })}
          </AppText>
        )}
      </View>
      {isTransfer && <ProgressBar progress={progress} hue="blue" />}
    </Card>
  );
}
