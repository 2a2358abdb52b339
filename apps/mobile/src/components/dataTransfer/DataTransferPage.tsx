import FileDown from "lucide-react-native/icons/file-down";
import { useTranslation } from "react-i18next";
import { PassphraseRow } from "../common/dataTransfer/PassphraseRow";
import { RouteImportFlow } from "../common/dataTransfer/RouteImportFlow";
import { useImportSource } from "../common/dataTransfer/useImportSource";
import { Screen } from "../common/layout/Screen";
import { ScrollContent } from "../common/layout/ScrollContent";
import { StackHeader } from "../common/layout/StackHeader";
import { ListRow } from "../common/lists/ListRow";
import { RowGroup } from "../common/lists/RowGroup";
import { ExportCard } from "./ExportCard";

export function DataTransferPage() {
  const { t } = useTranslation("dataTransfer");
  const { importSource, setImportSource, handlePickFile } = useImportSource();

  if (importSource) {
    return <RouteImportFlow {...importSource} onClose={() => setImportSource(null)} />;
  }
  return (
    <Screen header={<StackHeader title={t("title")} />}>
      <ScrollContent>
        <ExportCard />
        <RowGroup>
          <PassphraseRow />
          <ListRow
            icon={FileDown}
            hue="blue"
            title={t("import.action")}
            subtitle={t("import.description")}
            onPress={handlePickFile}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
