import { MIN_PASSPHRASE_LENGTH } from "@ringlet/store/dataTransfer/passphraseThunks";
import KeyRound from "lucide-react-native/icons/key-round";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { Button } from "../common/controls/Button";
import { PASSPHRASE_INPUT_PROPS } from "../common/dataTransfer/passphraseInputProps";
import { usePassphraseStatus } from "../common/dataTransfer/usePassphraseStatus";
import { DetailHeading } from "../common/display/DetailHeading";
import { FieldError } from "../common/forms/Field";
import { FormTextField } from "../common/forms/TextField";
import { EditorContent } from "../common/layout/EditorContent";
import { Screen } from "../common/layout/Screen";
import { StackHeader } from "../common/layout/StackHeader";
import { ListRow } from "../common/lists/ListRow";
import { RowGroup } from "../common/lists/RowGroup";
import { usePassphrasePage } from "./usePassphrasePage";

export function PassphrasePage() {
  const { t } = useTranslation("dataTransfer");
  const { control, setFocus, saveStatus, handleSave, handleRemove } = usePassphrasePage();
  const mode = usePassphraseStatus() === "off" ? "set" : "change";
  const isSaving = saveStatus === "pending";

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <>
          {saveStatus === "failed" && <FieldError message={t("passphrase.failed")} />}
          <Button label={t("actions.save")} isBusy={isSaving} onPress={handleSave} />
        </>
      }
    >
      <EditorContent>
        <DetailHeading
          icon={KeyRound}
          hue="violet"
          title={t(`passphrase.heading.${mode}`)}
          subtitle={t(`passphrase.description.${mode}`)}
        />
        <RowGroup>
          <ListRow
            icon={TriangleAlert}
            title={t("passphrase.warning.title")}
            subtitle={t("passphrase.warning.message")}
          />
        </RowGroup>
        <FormTextField
          {...PASSPHRASE_INPUT_PROPS}
          control={control}
          name="passphrase"
          label={t("passphrase.newLabel")}
          hint={t("passphrase.hint", { limit: MIN_PASSPHRASE_LENGTH })}
          autoComplete="new-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("confirmation")}
        />
        <FormTextField
          {...PASSPHRASE_INPUT_PROPS}
          control={control}
          name="confirmation"
          label={t("passphrase.repeatLabel")}
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={() => handleSave()}
        />
        {mode === "change" && (
          <Button
            variant="danger"
            label={t("passphrase.remove.action")}
            isDisabled={isSaving}
            onPress={handleRemove}
          />
        )}
      </EditorContent>
    </Screen>
  );
}
