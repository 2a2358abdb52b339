import { UnreadableKeyError } from "@ringlet/store/dataTransfer/exportKey";
import { shareExport } from "@ringlet/store/dataTransfer/exportThunks";
import { useRef, useState } from "react";
import { useAppDispatch } from "../../hooks/storeHooks";

type ExportIssue = "failed" | "tooLargeToImport" | "unreadableKey";

export function useExportCard() {
  const dispatch = useAppDispatch();
  /** Null while no export is running. */
  const [progress, setProgress] = useState<number | null>(null);
  const [issue, setIssue] = useState<ExportIssue | null>(null);
  const isExporting = useRef(false);

  async function handleExport() {
    // Android's share sheet rejects a second concurrent call.
    if (isExporting.current) return;
    isExporting.current = true;
    setIssue(null);
    setProgress(0);
    try {
      const { isImportable } = await dispatch(shareExport(setProgress));
      if (!isImportable) setIssue("tooLargeToImport");
    } catch (error) {
      setIssue(error instanceof UnreadableKeyError ? "unreadableKey" : "failed");
    }
    setProgress(null);
    isExporting.current = false;
  }

  return { progress, issue, handleExport };
}
