import { useTranslation } from "react-i18next";
import { useHardwareBack } from "../overlays/useHardwareBack";
import { describeImportError } from "./describeImportError";
import { ImportDoneStep } from "./ImportDoneStep";
import { ImportFailedStep } from "./ImportFailedStep";
import { ImportPassphraseStep } from "./ImportPassphraseStep";
import { ImportPreviewStep } from "./ImportPreviewStep";
import { ImportProgressStep } from "./ImportProgressStep";
import { type ImportFlowOptions, useImportFlow } from "./useImportFlow";

type ImportFlowProps = ImportFlowOptions & {
  onClose(wasImported: boolean): void;
};

/**
 * Opens, previews and imports one file. It fills the screen, and needs neither the store nor the
 * navigator. A route renders `RouteImportFlow` instead.
 */
export function ImportFlow({ onClose, ...options }: ImportFlowProps) {
  const { t } = useTranslation("dataTransfer");
  const { step, progress, submitPassphrase, confirmReplacement } = useImportFlow(options);
  const handleCancel = () => onClose(false);

  useHardwareBack(() => {
    if (step.name !== "saving") onClose(step.name === "done");
  });

  switch (step.name) {
    case "opening":
      return (
        <ImportProgressStep
          title={t("import.opening")}
          progress={progress}
          onCancel={handleCancel}
        />
      );
    case "failed":
      return (
        <ImportFailedStep
          message={describeImportError(step.error) ?? t("import.readFailed")}
          onClose={handleCancel}
        />
      );
    case "passphrase":
      return (
        <ImportPassphraseStep
          progress={progress}
          onSubmit={(passphrase) => submitPassphrase(step.file, passphrase)}
          onCancel={handleCancel}
        />
      );
    case "preview":
      return (
        <ImportPreviewStep
          file={step.file}
          currentData={options.currentData}
          hasSaveFailed={step.hasSaveFailed}
          onImport={() => confirmReplacement(step.file)}
          onCancel={handleCancel}
        />
      );
    case "saving":
      return <ImportProgressStep title={t("import.saving")} progress={1} />;
    case "done":
      return <ImportDoneStep adoptionResult={step.adoptionResult} onClose={() => onClose(true)} />;
  }
}
