import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { appendPrompt, type WinDraft } from "@ringlet/domain/wins/winDraft";
import { saveWin } from "@ringlet/store/wins/winThunks";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useCompletionHaptic } from "../../hooks/useCompletionHaptic";
import { useConfirmDiscard } from "../common/forms/useConfirmDiscard";
import { useValidatedForm } from "../common/forms/useValidatedForm";
import { useShowSnackbar } from "../common/overlays/SnackbarProvider";
import { useWinFormOptions } from "./useWinFormOptions";

const EMPTY_DRAFT: WinDraft = { text: "", date: null };

export function useWinsPage() {
  const { t } = useTranslation("wins");
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirmDiscard = useConfirmDiscard();
  const showSnackbar = useShowSnackbar();
  const playHaptic = useCompletionHaptic();
  const { control, formState, getValues, handleSubmit, reset, setValue } = useValidatedForm(
    useWinFormOptions(EMPTY_DRAFT),
  );
  const { isDirty, isSubmitSuccessful } = formState;
  // Validation is asynchronous, so a double tap submits the same draft twice.
  const isDraftSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!isSubmitSuccessful) return;
    reset();
    isDraftSaved.current = false;
  }, [isSubmitSuccessful, reset]);

  const handleAdd = handleSubmit((draft) => {
    if (isDraftSaved.current) return;
    isDraftSaved.current = true;
    dispatch(saveWin(draft));
    Keyboard.dismiss();
    playHaptic();
    showSnackbar({ message: t("saved") });
  });

  function handleSelectPrompt(prompt: string) {
    const text = appendPrompt(getValues("text"), prompt);
    setValue("text", text, { shouldDirty: true, shouldValidate: true });
  }

  return { control, hasDraft: isDirty, handleAdd, handleSelectPrompt };
}
