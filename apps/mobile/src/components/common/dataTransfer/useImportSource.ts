import { readPickedFile } from "@ringlet/store/dataTransfer/openImportFile";
import { useRef, useState } from "react";
import { useServices } from "../../../hooks/useServices";
import type { ImportFlowOptions } from "./useImportFlow";

export type ImportSource = Pick<ImportFlowOptions, "readBytes">;

/** Holds the file that an import flow is open for. `importSource` is null while none is open. */
export function useImportSource() {
  const { fileTransfer } = useServices();
  const [importSource, setImportSource] = useState<ImportSource | null>(null);
  const isPicking = useRef(false);

  async function handlePickFile() {
    // The system picker rejects a second concurrent call.
    if (isPicking.current) return;
    isPicking.current = true;
    try {
      const file = await fileTransfer.pickFile();
      if (file) setImportSource({ readBytes: () => readPickedFile(file) });
    } catch (error) {
      setImportSource({ readBytes: () => Promise.reject(error) });
    }
    isPicking.current = false;
  }

  return { importSource, setImportSource, handlePickFile };
}
