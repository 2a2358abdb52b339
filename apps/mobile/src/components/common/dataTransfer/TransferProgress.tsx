import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { useTheme } from "../../../theme/ThemeScope";
import { AppText } from "../display/AppText";
import { useAnnouncement } from "../display/useAnnouncement";
import { ProgressBar } from "../progress/ProgressBar";

/** The spinner is native, so it also moves during a step that reports no `progress`. */
export function TransferProgress({ label, progress }: { label: string; progress: number }) {
  const { t } = useTranslation("dataTransfer");
  const { formatNumber } = useFormatters();
  const { hues } = useTheme();
  const percent = Math.floor(progress * 100);
  useAnnouncement(label);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="min-h-[52px] flex-row items-center gap-3"
    >
      <ActivityIndicator aria-hidden color={hues.blue.solid} />
      <View className="flex-1">
        <ProgressBar progress={progress} hue="blue" />
      </View>
      <AppText variant="control" tone="textSecondary" className="min-w-10 text-right">
        {t("percent", { percent: formatNumber(percent) })}
      </AppText>
    </View>
  );
}
