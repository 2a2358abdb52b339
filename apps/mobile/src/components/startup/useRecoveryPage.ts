import { guardFileSharing } from "@ringlet/store/appLock/guardFileSharing";
import { UnreadableKeyError } from "@ringlet/store/dataTransfer/exportKey";
import type { ImportFile } from "@ringlet/store/dataTransfer/openImportFile";
import { restoreStorage } from "@ringlet/store/dataTransfer/restoreStorage";
import { shareStorageCopy } from "@ringlet/store/dataTransfer/storageCopy";
import { deleteAllDataWithoutStore } from "@ringlet/store/reset/deleteAllData";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { useAppLock } from "../common/appLock/useAppLock";
import { useImportSource } from "../common/dataTransfer/useImportSource";
import { useConfirm } from "../common/overlays/ConfirmProvider";

export function useRecoveryPage(reload: () => Promise<boolean>) {
  const { t } = useTranslation("startup");
  const services = useServices();
  const appLock = useAppLock();
  const confirm = useConfirm();
  const { importSource, setImportSource, handlePickFile } = useImportSource();
  const [isPickingBackup, setIsPickingBackup] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  /** `recoverStore` resolves to whether the store was opened. */
  async function runRecovery(recoverStore: () => Promise<boolean>, failureMessage: string) {
    setIsBusy(true);
    setErrorMessage(null);
    if (!(await recoverStore())) setErrorMessage(failureMessage);
    setIsBusy(false);
  }

  async function resetAndReload() {
    const result = await deleteAllDataWithoutStore(services);
    return result === "deleted" && reload();
  }

  async function handleRetry() {
    await runRecovery(reload, t("recovery.retryFailed"));
  }

  async function handleReset() {
    const isConfirmed = await confirm({
      title: t("recovery.reset.title"),
      message: t("recovery.reset.message"),
      confirmLabel: t("recovery.reset.confirm"),
    });
    if (isConfirmed) await runRecovery(resetAndReload, t("recovery.reset.failed"));
  }

  async function handleSaveCopy() {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await shareStorageCopy(guardFileSharing(services, appLock));
    } catch (error) {
      const issue = error instanceof UnreadableKeyError ? "unreadableKey" : "failed";
      setErrorMessage(t(`recovery.saveCopy.${issue}`));
    }
    setIsBusy(false);
  }

  async function handleImportClose(wasImported: boolean) {
    setImportSource(null);
    if (!wasImported) return;
    setIsPickingBackup(false);
    await runRecovery(reload, t("recovery.restore.reloadFailed"));
  }

  const importFlowProps = importSource && {
    ...importSource,
    replaceData: (file: ImportFile) => restoreStorage(services.storage, file),
    onClose: handleImportClose,
  };

  return {
    importFlowProps,
    isPickingBackup,
    isBusy,
    errorMessage,
    setIsPickingBackup,
    handleBackupSelect: (bytes: Uint8Array) => setImportSource({ readBytes: async () => bytes }),
    handlePickFile,
    handleReset,
    handleRetry,
    handleSaveCopy,
  };
}
