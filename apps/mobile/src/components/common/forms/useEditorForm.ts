import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../overlays/ConfirmProvider";
import { useValidatedForm, type ValidatedFormOptions } from "./useValidatedForm";

type EditorFormOptions<Values extends FieldValues, Output> = ValidatedFormOptions<
  Values,
  Output
> & {
  /** Saves the valid values. It is called again only after `allowNextSave`. */
  onSave(values: Output): void;
};

/** The form of an editor screen. It asks before the screen is left with unsaved changes. */
export function useEditorForm<Values extends FieldValues, Output>({
  onSave,
  ...formOptions
}: EditorFormOptions<Values, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const form = useValidatedForm(formOptions);
  const isFinished = useRef(false);

  function confirmDiscard() {
    return confirm({
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("discard.confirm"),
      cancelLabel: t("discard.cancel"),
    });
  }

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (isFinished.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  const handleSave = form.handleSubmit((values) => {
    if (isFinished.current) return;
    isFinished.current = true;
    onSave(values);
  });

  /** Leaves the screen without asking, as after deleting the edited record. */
  function closeEditor() {
    isFinished.current = true;
    navigation.goBack();
  }

  /** Enables saving again on a screen that stays open, as after a failed save. */
  function allowNextSave() {
    isFinished.current = false;
  }

  return { form, handleSave, closeEditor, allowNextSave };
}
