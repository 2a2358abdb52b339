import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { useConfirm } from "../common/overlays/ConfirmProvider";

export function useRecoveryPage(reload: () => Promise<boolean>) {
  const { t } = useTranslation("startup");
  const { storage } = useServices();
  const confirm = useConfirm();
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
    try {
      await storage.clear();
    } catch {
      return false;
    }
    return reload();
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

  return { isBusy, errorMessage, handleRetry, handleReset };
}
