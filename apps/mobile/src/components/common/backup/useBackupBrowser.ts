import {
  type BackupFailureReason,
  getBackupFailureReason,
} from "@ringlet/domain/backup/backupError";
import type { BackupAuthorizationStatus } from "@ringlet/platform/backupAuthorization";
import type { BackupMetadata } from "@ringlet/platform/backupStore";
import { downloadBackup } from "@ringlet/store/backup/downloadBackup";
import { useCallback, useEffect, useRef, useState } from "react";
import { useServices } from "../../../hooks/useServices";

type BackupOperation = "list" | "signIn" | "signOut" | "upload" | "download" | "delete";
export type BackupBrowserState = ReturnType<typeof useBackupBrowser>;

/** The sign-in status and the list of backups. It needs neither the store nor the navigator. */
export function useBackupBrowser(onDownload: (bytes: Uint8Array) => void) {
  const { backupAuthorization, backupStore } = useServices();
  const [status, setStatus] = useState<BackupAuthorizationStatus | null>(null);
  const [backups, setBackups] = useState<BackupMetadata[] | null>(null);
  const [operation, setOperation] = useState<BackupOperation | null>(null);
  const [progress, setProgress] = useState(0);
  const [failureReason, setFailureReason] = useState<BackupFailureReason | null>(null);
  const isRunningRef = useRef(false);
  const isMountedRef = useRef(false);

  /** Does nothing while another operation runs. Resolves to the failure reason, or to null. */
  const runOperation = useCallback(async (name: BackupOperation, task: () => Promise<void>) => {
    if (isRunningRef.current) return null;
    isRunningRef.current = true;
    setOperation(name);
    setProgress(0);
    setFailureReason(null);
    const reason = await task().then(() => null, getBackupFailureReason);
    isRunningRef.current = false;
    setOperation(null);
    setFailureReason(reason);
    if (reason === "unauthorized") setStatus("signedOut");
    return reason;
  }, []);

  const loadBackups = useCallback(async () => {
    setBackups(null);
    const currentStatus = await backupAuthorization.getStatus();
    setStatus(currentStatus);
    if (currentStatus === "signedIn") setBackups(await backupStore.list());
  }, [backupAuthorization, backupStore]);

  useEffect(() => {
    isMountedRef.current = true;
    runOperation("list", loadBackups);
    return () => {
      isMountedRef.current = false;
    };
  }, [runOperation, loadBackups]);

  return {
    status,
    backups,
    operation,
    progress,
    failureReason,
    runOperation,
    setBackups,
    setProgress,
    handleReload: () => runOperation("list", loadBackups),
    handleSignIn: () =>
      runOperation("signIn", async () => {
        if (await backupAuthorization.signIn()) await loadBackups();
      }),
    handleSignOut: () =>
      runOperation("signOut", async () => {
        await backupAuthorization.signOut();
        setStatus("signedOut");
      }),
    handleDownload: (backup: BackupMetadata) =>
      runOperation("download", async () => {
        const bytes = await downloadBackup(backupStore, backup, { onProgress: setProgress });
        if (isMountedRef.current) onDownload(bytes);
      }),
  };
}
