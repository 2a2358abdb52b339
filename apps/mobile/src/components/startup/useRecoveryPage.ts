import { resetDatabase } from "@ringlet/store/persistence/snapshotWriter";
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

  async function handleRetry() {
    setIsBusy(true);
    setErrorMessage(null);
    if (!(await reload())) setErrorMessage(t("recovery.retryFailed"));
    setIsBusy(false);
  }

  async function handleReset() {
    const isConfirmed = await confirm({
      title: t("recovery.reset.title"),
      message: t("recovery.reset.message"),
      confirmLabel: t("recovery.reset.confirm"),
    });
    if (!isConfirmed) return;
    try {
      await resetDatabase(storage);
      await handleRetry();
    } catch {
      setErrorMessage(t("recovery.reset.failed"));
    }
  }

  return { isBusy, errorMessage, handleRetry, handleReset };
}
