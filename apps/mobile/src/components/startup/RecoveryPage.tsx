import { NewerSchemaVersionError } from "@ringlet/store/persistence/readSnapshot";
import { useTranslation } from "react-i18next";
import { BackupPicker } from "../common/backup/BackupPicker";
import { Button } from "../common/controls/Button";
import { ImportFlow } from "../common/dataTransfer/ImportFlow";
import { Banner } from "../common/display/Banner";
import { MessageScreen } from "../common/layout/MessageScreen";
import { useRecoveryPage } from "./useRecoveryPage";

type RecoveryPageProps = { loadError: unknown; onReload(): Promise<boolean> };

export function RecoveryPage({ loadError, onReload }: RecoveryPageProps) {
  const { t } = useTranslation("startup");
  const { isBusy, errorMessage, ...page } = useRecoveryPage(onReload);
  const cause = loadError instanceof NewerSchemaVersionError ? "newerVersion" : "unreadable";

  if (page.importFlowProps) return <ImportFlow {...page.importFlowProps} />;
  if (page.isPickingBackup) {
    return (
      <BackupPicker
        onSelect={page.handleBackupSelect}
        onCancel={() => page.setIsPickingBackup(false)}
      />
    );
  }
  return (
    <MessageScreen title={t(`recovery.${cause}.title`)} message={t(`recovery.${cause}.message`)}>
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      <Button label={t("actions.retry")} isDisabled={isBusy} onPress={page.handleRetry} />
      <Button
        variant="secondary"
        label={t("recovery.saveCopy.action")}
        isDisabled={isBusy}
        onPress={page.handleSaveCopy}
      />
      <Button
        variant="secondary"
        label={t("recovery.restore.fromFile")}
        isDisabled={isBusy}
        onPress={page.handlePickFile}
      />
      <Button
        variant="secondary"
        label={t("recovery.restore.fromBackup")}
        isDisabled={isBusy}
        onPress={() => page.setIsPickingBackup(true)}
      />
      <Button
        variant="danger"
        label={t("recovery.reset.action")}
        isDisabled={isBusy}
        onPress={page.handleReset}
      />
    </MessageScreen>
  );
}
