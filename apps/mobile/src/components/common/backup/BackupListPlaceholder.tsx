import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useTheme } from "../../../theme/ThemeScope";
import { Button } from "../controls/Button";
import { AppText } from "../display/AppText";
import { EmptyState } from "../display/EmptyState";
import { IconTile } from "../display/IconTile";
import type { BackupBrowserState } from "./useBackupBrowser";

/** Shown instead of the rows when the list is empty, is loading or failed to load. */
export function BackupListPlaceholder({ browser }: { browser: BackupBrowserState }) {
  const { t } = useTranslation("backup");
  const { colors } = useTheme();

  if (browser.backups) {
    return <EmptyState title={t("list.empty.title")} message={t("list.empty.message")} />;
  }
  if (browser.failureReason) {
    return (
      <EmptyState
        illustration={<IconTile icon={CloudOff} hue="blue" size={96} />}
        title={t("list.failed.title")}
        message={t("list.failed.message")}
      >
        <Button variant="secondary" label={t("actions.retry")} onPress={browser.handleReload} />
      </EmptyState>
    );
  }
  return (
    <View className="items-center gap-3 py-16">
      <ActivityIndicator aria-hidden size="large" color={colors.accentText} />
      <AppText tone="textSecondary" className="text-center">
        {t("list.loading")}
      </AppText>
    </View>
  );
}
