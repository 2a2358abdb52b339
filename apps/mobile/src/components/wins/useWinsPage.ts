import { appendPrompt, type WinDraft } from "@ringlet/domain/wins/winDraft";
import { saveWin } from "@ringlet/store/wins/winThunks";
import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useCompletionHaptic } from "../../hooks/useCompletionHaptic";
import { useEditorForm } from "../common/forms/useEditorForm";
import { useShowSnackbar } from "../common/overlays/SnackbarProvider";
import { useWinFormOptions } from "./useWinFormOptions";

const EMPTY_DRAFT: WinDraft = { text: "", date: null };

export function useWinsPage() {
  const { t } = useTranslation("wins");
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const playHaptic = useCompletionHaptic();

  function saveDraft(draft: WinDraft) {
    dispatch(saveWin(draft));
    Keyboard.dismiss();
    playHaptic();
    showSnackbar({ message: t("saved") });
  }

  const { form, handleSave, allowNextSave } = useEditorForm({
    ...useWinFormOptions(EMPTY_DRAFT),
    onSave: saveDraft,
  });
  const { control, formState, getValues, reset, setValue } = form;
  const { isDirty, isSubmitSuccessful } = formState;

  useEffect(() => {
    if (!isSubmitSuccessful) return;
    reset();
    allowNextSave();
  }, [isSubmitSuccessful, reset, allowNextSave]);

  const handleSelectPrompt = useCallback(
    (prompt: string) => {
      const text = appendPrompt(getValues("text"), prompt);
      setValue("text", text, { shouldDirty: true, shouldValidate: true });
    },
    [getValues, setValue],
  );

  return { control, hasDraft: isDirty, handleAdd: handleSave, handleSelectPrompt };
}
