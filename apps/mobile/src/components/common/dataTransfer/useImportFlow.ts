import { countRecords } from "@ringlet/store/dataTransfer/countRecords";
import type { EncryptedFile } from "@ringlet/store/dataTransfer/encryptedFile";
import { type AdoptionResult, adoptExportKey } from "@ringlet/store/dataTransfer/exportKey";
import { ENCRYPTED_FORMAT } from "@ringlet/store/dataTransfer/fileFormat";
import { InvalidFileError } from "@ringlet/store/dataTransfer/importError";
import {
  type ImportFile,
  openEncryptedFile,
  openImportFile,
} from "@ringlet/store/dataTransfer/openImportFile";
import { createProgressReporter } from "@ringlet/store/dataTransfer/progress";
import type { UserData } from "@ringlet/store/userData";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../hooks/useServices";
import { useConfirm } from "../overlays/ConfirmProvider";

type ImportStep =
  | { name: "opening" }
  | { name: "failed"; error: unknown }
  | { name: "passphrase"; file: EncryptedFile }
  | { name: "preview"; file: ImportFile; hasSaveFailed?: boolean }
  | { name: "saving" }
  | { name: "done"; adoptionResult: AdoptionResult };

export type ImportFlowOptions = {
  /** The data that the file would replace. Omit it when that data cannot be loaded. */
  currentData?: UserData;
  /** Called once, when the flow is mounted. */
  readBytes(): Promise<Uint8Array>;
  /** Stores all of `file`, or rejects and stores none of it. */
  replaceData(file: ImportFile): Promise<void>;
};

export function useImportFlow({ currentData, readBytes, replaceData }: ImportFlowOptions) {
  const { t } = useTranslation("dataTransfer");
  const services = useServices();
  const confirm = useConfirm();
  const [step, setStep] = useState<ImportStep>({ name: "opening" });
  const [progress, setProgress] = useState(0);

  const openFile = useEffectEvent(async () => {
    try {
      const bytes = await readBytes();
      const file = await openImportFile(services, bytes, createProgressReporter(setProgress));
      if (file.format === ENCRYPTED_FORMAT) setStep({ name: "passphrase", file });
      else setStep({ name: "preview", file });
    } catch (error) {
      setStep({ name: "failed", error });
    }
  });

  useEffect(() => {
    openFile();
  }, []);

  /** Resolves to false, and stays on the passphrase step, when `passphrase` does not decrypt. */
  async function submitPassphrase(encryptedFile: EncryptedFile, passphrase: string) {
    setProgress(0);
    try {
      const reportProgress = createProgressReporter(setProgress);
      const file = await openEncryptedFile(services, encryptedFile, passphrase, reportProgress);
      setStep({ name: "preview", file });
    } catch (error) {
      if (error instanceof InvalidFileError && error.issue === "cannotDecrypt") return false;
      setStep({ name: "failed", error });
    }
    return true;
  }

  async function confirmReplacement(file: ImportFile) {
    const isEmpty =
      currentData && Object.values(countRecords(currentData)).every((count) => count === 0);
    const keyPrefix = isEmpty ? "import.confirmEmpty" : "import.confirm";
    const isConfirmed = await confirm({
      title: t(`${keyPrefix}.title`),
      message: t(`${keyPrefix}.message`),
      confirmLabel: t(`${keyPrefix}.action`),
    });
    if (!isConfirmed) return;

    setStep({ name: "saving" });
    try {
      await replaceData(file);
    } catch {
      setStep({ name: "preview", file, hasSaveFailed: true });
      return;
    }
    const adoptionResult = await adoptExportKey(services.secretStorage, file.exportKey);
    setStep({ name: "done", adoptionResult });
  }

  return { step, progress, submitPassphrase, confirmReplacement };
}
