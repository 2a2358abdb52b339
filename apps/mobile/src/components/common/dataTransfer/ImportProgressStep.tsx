import { useTranslation } from "react-i18next";
import { Button } from "../controls/Button";
import { MessageScreen } from "../layout/MessageScreen";
import { TransferProgress } from "./TransferProgress";

type ImportProgressStepProps = { title: string; progress: number; onCancel?(): void };

export function ImportProgressStep({ title, progress, onCancel }: ImportProgressStepProps) {
  const { t } = useTranslation("dataTransfer");

  return (
    <MessageScreen title={title} message={t("import.keepOpen")}>
      <TransferProgress label={title} progress={progress} />
      {onCancel && <Button variant="secondary" label={t("import.cancel")} onPress={onCancel} />}
    </MessageScreen>
  );
}
