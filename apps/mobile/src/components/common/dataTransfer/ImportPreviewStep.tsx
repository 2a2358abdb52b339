import { toLocalDate, toLocalTime } from "@ringlet/domain/dates/localDate";
import type { ImportFile } from "@ringlet/store/dataTransfer/openImportFile";
import type { UserData } from "@ringlet/store/userData";
import FileCheck from "lucide-react-native/icons/file-check";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../../hooks/useFormatters";
import { Button } from "../controls/Button";
import { AppText } from "../display/AppText";
import { Banner } from "../display/Banner";
import { DetailHeading } from "../display/DetailHeading";
import { useAnnouncement } from "../display/useAnnouncement";
import { ImportStepFrame } from "./ImportStepFrame";
import { RecordCountList } from "./RecordCountList";

const MAX_LISTED_PATH_COUNT = 8;

type ImportPreviewStepProps = {
  file: ImportFile;
  currentData?: UserData;
  hasSaveFailed?: boolean;
  onImport(): void;
  onCancel(): void;
};

export function ImportPreviewStep({
  file: { data, exportedAt, omittedPaths },
  currentData,
  hasSaveFailed = false,
  onImport,
  onCancel,
}: ImportPreviewStepProps) {
  const { t } = useTranslation("dataTransfer");
  const { formatDate, formatTime } = useFormatters();
  useAnnouncement(hasSaveFailed ? undefined : t("import.preview.title"));

  const subtitle = t("import.preview.exportedAt", {
    date: formatDate(toLocalDate(exportedAt), "full"),
    time: formatTime(toLocalTime(exportedAt)),
  });
  const listedPaths = omittedPaths.slice(0, MAX_LISTED_PATH_COUNT);
  if (omittedPaths.length > MAX_LISTED_PATH_COUNT) listedPaths.push("…");

  return (
    <ImportStepFrame
      footer={<Button label={t("import.preview.action")} onPress={onImport} />}
      onCancel={onCancel}
    >
      {hasSaveFailed && (
        <Banner
          tone="error"
          message={t(currentData ? "import.saveFailed" : "import.recoveryFailed")}
        />
      )}
      <DetailHeading
        icon={FileCheck}
        hue="blue"
        title={t("import.preview.title")}
        subtitle={subtitle}
      />
      {omittedPaths.length > 0 && (
        <Banner
          message={t("import.preview.omitted", {
            count: omittedPaths.length,
            fields: listedPaths.join(", "),
          })}
        />
      )}
      <RecordCountList fileData={data} currentData={currentData} />
      <AppText variant="caption" tone="textSecondary" className="px-0.5">
        {t("import.preview.note")}
      </AppText>
      <Button variant="plain" label={t("import.preview.decline")} onPress={onCancel} />
    </ImportStepFrame>
  );
}
