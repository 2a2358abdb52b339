import { useNavigation } from "@react-navigation/native";
import type { BackupFailureReason } from "@ringlet/domain/backup/backupError";
import { describeBackupFailure, describeBackupTime } from "@ringlet/i18n/describeBackup";
import type { BackupMetadata } from "@ringlet/platform/backupStore";
import { selectLastBackupAt } from "@ringlet/store/backup/backupSelectors";
import { createBackup, recordLatestBackup } from "@ringlet/store/backup/backupThunks";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { useServices } from "../../hooks/useServices";
import { useBackupBrowser } from "../common/backup/useBackupBrowser";
import { useConfirm } from "../common/overlays/ConfirmProvider";
import { useShowSnackbar } from "../common/overlays/SnackbarProvider";

export function useBackupPage() {
  const { t } = useTranslation("backup");
  const { backupStore } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showSnackbar = useShowSnackbar();
  const formatters = useFormatters();
  const lastBackupAt = useAppSelector(selectLastBackupAt);
  const [downloadedBytes, setDownloadedBytes] = useState<Uint8Array | null>(null);
  const browser = useBackupBrowser(setDownloadedBytes);
  const { backups, setBackups, runOperation } = browser;

  useEffect(() => {
    if (backups) dispatch(recordLatestBackup(backups));
  }, [backups, dispatch]);

  // An upload from an earlier visit to this page can finish after the list has loaded.
  const reloadIfUnlisted = useEffectEvent((createdAt: string) => {
    if (backups?.every((backup) => backup.createdAt !== createdAt)) browser.handleReload();
  });
  useEffect(() => {
    if (lastBackupAt) reloadIfUnlisted(lastBackupAt);
  }, [lastBackupAt]);

  /** A failure has its banner on this page, and needs a snackbar only after the user has left. */
  function reportFailure(failureReason: BackupFailureReason | null) {
    if (failureReason && !navigation.isFocused()) {
      showSnackbar({ message: describeBackupFailure(failureReason) });
    }
  }

  async function handleUpload() {
    const failureReason = await runOperation("upload", async () => {
      showSnackbar(null);
      const backup = await dispatch(createBackup(browser.setProgress));
      setBackups(backups && [backup, ...backups]);
      showSnackbar({ message: t("upload.done") });
    });
    reportFailure(failureReason);
    if (!failureReason && !backups) await browser.handleReload();
  }

  async function handleDelete({ id, createdAt }: BackupMetadata) {
    const isConfirmed = await confirm({
      title: t("delete.title"),
      message: t("delete.message", { dateTime: describeBackupTime(createdAt, formatters) }),
      confirmLabel: t("actions.confirmDelete"),
    });
    if (!isConfirmed || !backups) return;
    const failureReason = await runOperation("delete", async () => {
      await backupStore.delete(id);
      const remainingBackups = backups.filter((backup) => backup.id !== id);
      setBackups(remainingBackups);
      // The effect above does not run when the user has already left the page.
      dispatch(recordLatestBackup(remainingBackups));
      showSnackbar({ message: t("delete.done") });
    });
    reportFailure(failureReason);
  }

  return {
    browser,
    downloadedBytes,
    handleUpload,
    handleDelete,
    handleImportClose: () => setDownloadedBytes(null),
  };
}
