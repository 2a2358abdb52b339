import { useTranslation } from "react-i18next";
import type { PageProps } from "../../navigation/routes";
import { BackupBrowser } from "../common/backup/BackupBrowser";
import { PassphraseRow } from "../common/dataTransfer/PassphraseRow";
import { RouteImportFlow } from "../common/dataTransfer/RouteImportFlow";
import { Screen } from "../common/layout/Screen";
import { StackHeader } from "../common/layout/StackHeader";
import { BackupFooter } from "./BackupFooter";
import { useBackupPage } from "./useBackupPage";

export function BackupPage({ navigation }: PageProps<"Backup">) {
  const { t } = useTranslation("backup");
  const { browser, downloadedBytes, handleUpload, handleDelete, handleImportClose } =
    useBackupPage();

  if (downloadedBytes) {
    return <RouteImportFlow readBytes={async () => downloadedBytes} onClose={handleImportClose} />;
  }
  return (
    <Screen
      header={<StackHeader title={t("title")} />}
      footer={
        browser.status === "signedIn" && <BackupFooter browser={browser} onUpload={handleUpload} />
      }
    >
      <BackupBrowser
        browser={browser}
        settingsRow={<PassphraseRow />}
        notConfiguredAction={{
          label: t("notConfigured.action"),
          onPress: () => navigation.replace("DataTransfer"),
        }}
        onDelete={handleDelete}
      />
    </Screen>
  );
}
