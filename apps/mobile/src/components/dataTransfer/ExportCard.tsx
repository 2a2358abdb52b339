import { MAX_FILE_SIZE_MB } from "@ringlet/store/dataTransfer/fileFormat";
import FileUp from "lucide-react-native/icons/file-up";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../common/controls/Button";
import { TransferProgress } from "../common/dataTransfer/TransferProgress";
import { useLastExportText } from "../common/dataTransfer/useLastExportText";
import { AppText } from "../common/display/AppText";
import { Banner } from "../common/display/Banner";
import { IconTile } from "../common/display/IconTile";
import { Card } from "../common/layout/Card";
import { useExportCard } from "./useExportCard";

export function ExportCard() {
  const { t } = useTranslation("dataTransfer");
  const { progress, issue, handleExport } = useExportCard();
  const lastExportText = useLastExportText();

  return (
    <Card className="gap-3 p-5">
      <View className="items-center gap-2 py-1">
        <IconTile icon={FileUp} hue="teal" size={72} />
        <AppText role="heading" variant="title" className="mt-1 text-center">
          {t("export.title")}
        </AppText>
        <AppText tone="textSecondary" className="text-center">
          {t("export.description")}
        </AppText>
      </View>
      {issue && <Banner tone="error" message={t(`export.${issue}`, { limit: MAX_FILE_SIZE_MB })} />}
      {progress === null ? (
        <Button label={t("export.action")} onPress={handleExport} />
      ) : (
        <TransferProgress label={t("export.preparing")} progress={progress} />
      )}
      <AppText variant="caption" tone="textSecondary" className="text-center">
        {lastExportText}
      </AppText>
    </Card>
  );
}
