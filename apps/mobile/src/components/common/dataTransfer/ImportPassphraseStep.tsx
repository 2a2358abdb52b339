import KeyRound from "lucide-react-native/icons/key-round";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../controls/Button";
import { DetailHeading } from "../display/DetailHeading";
import { FormTextField } from "../forms/TextField";
import { useValidatedForm } from "../forms/useValidatedForm";
import { ImportStepFrame } from "./ImportStepFrame";
import { PASSPHRASE_INPUT_PROPS } from "./passphraseInputProps";
import { TransferProgress } from "./TransferProgress";

const formSchema = z.object({ passphrase: z.string().min(1) });

type ImportPassphraseStepProps = {
  progress: number;
  /** Resolves to whether `passphrase` decrypted the file. */
  onSubmit(passphrase: string): Promise<boolean>;
  onCancel(): void;
};

export function ImportPassphraseStep({ progress, onSubmit, onCancel }: ImportPassphraseStepProps) {
  const { t } = useTranslation("dataTransfer");
  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: { passphrase: "" },
    fieldLabels: { passphrase: t("passphrase.title") },
  });

  const handleSubmit = form.handleSubmit(async ({ passphrase }) => {
    if (await onSubmit(passphrase)) return;
    form.setError("passphrase", { message: t("import.encrypted.rejected") }, { shouldFocus: true });
  });

  const footer = form.formState.isSubmitting ? (
    <TransferProgress label={t("import.opening")} progress={progress} />
  ) : (
    <Button label={t("import.encrypted.action")} onPress={handleSubmit} />
  );

  return (
    <ImportStepFrame footer={footer} onCancel={onCancel}>
      <DetailHeading
        icon={KeyRound}
        hue="violet"
        title={t("import.encrypted.title")}
        subtitle={t("import.encrypted.subtitle")}
      />
      <FormTextField
        {...PASSPHRASE_INPUT_PROPS}
        autoFocus
        control={form.control}
        name="passphrase"
        label={t("passphrase.title")}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => handleSubmit()}
      />
    </ImportStepFrame>
  );
}
