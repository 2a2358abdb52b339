import { usePreventRemove } from "@react-navigation/native";
import type { Mood } from "@ringlet/domain/checkIns/checkInSchema";
import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { deleteCheckIn, saveCheckIn } from "@ringlet/store/checkIns/checkInThunks";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useAppDispatch, useToday } from "../../hooks/storeHooks";
import { useCompletionHaptic } from "../../hooks/useCompletionHaptic";
import type { PageProps } from "../../navigation/routes";
import { useShowSnackbar } from "../common/overlays/SnackbarProvider";
import { useShowUndo } from "../common/overlays/useShowUndo";
import { useNoteDraft } from "./useNoteDraft";
import { useStableCallback } from "./useStableCallback";

export function useCheckInPage({ navigation, route }: PageProps<"CheckIn">) {
  const { t } = useTranslation("checkIns");
  const dispatch = useAppDispatch();
  const today = useToday();
  const playHaptic = useCompletionHaptic();
  const showSnackbar = useShowSnackbar();
  const showUndo = useShowUndo();
  const { setNote, closeDraft, ...editorState } = useNoteDraft(route.params?.date ?? today);
  const { date, isDirty } = editorState;

  usePreventRemove(isDirty, async ({ data }) => {
    if (await closeDraft()) navigation.dispatch(data.action);
  });

  // Stable, so that typing does not re-render the history.
  const handleSelectDate = useStableCallback(async (nextDate: LocalDate) => {
    if (nextDate === date || !(await closeDraft())) return;
    navigation.setParams({ date: nextDate === today ? undefined : nextDate });
  });

  function handleSelectMood(mood: Mood) {
    dispatch(saveCheckIn({ date, mood }));
    playHaptic();
  }

  function handleChangeNote(note: string) {
    // Undo is withdrawn, because the new draft would overwrite the note that it restores.
    showSnackbar(null);
    setNote(note);
  }

  async function handleDelete() {
    // The keyboard would cover the snackbar that offers Undo.
    Keyboard.dismiss();
    if (!(await closeDraft())) return;
    const deletedCheckIn = dispatch(deleteCheckIn(date));
    if (deletedCheckIn) showUndo(t("deleted"), () => dispatch(saveCheckIn(deletedCheckIn)));
  }

  return {
    ...editorState,
    today,
    handleSelectDate,
    handleSelectMood,
    handleChangeNote,
    handleDelete,
  };
}
