import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import type { FieldValues } from "react-hook-form";
import { useConfirmDiscard } from "./useConfirmDiscard";
import { useValidatedForm, type ValidatedFormOptions } from "./useValidatedForm";

type EditorFormOptions<Values extends FieldValues, Output> = ValidatedFormOptions<
  Values,
  Output
> & {
  /** Saves the valid values and leaves the screen. It is called again only after `allowRetry`. */
  onSave(values: Output): void;
};

/** The form of an editor screen. It asks before the screen is left with unsaved changes. */
export function useEditorForm<Values extends FieldValues, Output>({
  onSave,
  ...formOptions
}: EditorFormOptions<Values, Output>) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const form = useValidatedForm(formOptions);
  const isFinished = useRef(false);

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

  /** Enables saving again, after an asynchronous save has failed. */
  function allowRetry() {
    isFinished.current = false;
  }

  return { form, handleSave, closeEditor, allowRetry };
}
