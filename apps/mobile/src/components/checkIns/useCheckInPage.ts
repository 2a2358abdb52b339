import type { Mood } from "@ringlet/domain/checkIns/checkInSchema";
import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { selectCheckInOnDate } from "@ringlet/store/checkIns/checkInSelectors";
import { deleteCheckIn, saveCheckIn } from "@ringlet/store/checkIns/checkInThunks";
import { selectNoteDraft } from "@ringlet/store/checkIns/noteDraftSelectors";
import { updateNoteDraft } from "@ringlet/store/checkIns/noteDraftThunks";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useAppDispatch, useAppSelector, useToday } from "../../hooks/storeHooks";
import { useCompletionHaptic } from "../../hooks/useCompletionHaptic";
import type { PageProps } from "../../navigation/routes";
import { useShowSnackbar } from "../common/overlays/SnackbarProvider";
import { useShowUndo } from "../common/overlays/useShowUndo";
import { useCloseNoteDraft } from "./useCloseNoteDraft";

export function useCheckInPage({ navigation, route }: PageProps<"CheckIn">) {
  const { t } = useTranslation("checkIns");
  const dispatch = useAppDispatch();
  const today = useToday();
  const playHaptic = useCompletionHaptic();
  const showSnackbar = useShowSnackbar();
  const showUndo = useShowUndo();
  const closeDraft = useCloseNoteDraft();
  // An open draft keeps its date, so text that is typed across midnight stays in one check-in.
  const draftDate = useAppSelector((state) => selectNoteDraft(state)?.date);
  const requestedDate = route.params?.date ?? today;
  const date = draftDate ?? requestedDate;
  const checkIn = useAppSelector((state) => selectCheckInOnDate(state, date));

  // Without the question, a mood meant for `requestedDate` would be saved on the draft's date.
  const confirmRestoredDraft = useEffectEvent(() => {
    if (date !== requestedDate) closeDraft();
  });
  useEffect(() => confirmRestoredDraft(), []);

  async function handleSelectDate(nextDate: LocalDate) {
    if (nextDate === date || !(await closeDraft())) return;
    navigation.setParams({ date: nextDate === today ? undefined : nextDate });
  }

  function handleSelectMood(mood: Mood) {
    dispatch(saveCheckIn({ date, mood }));
    playHaptic();
  }

  function handleChangeNote(note: string) {
    // Undo is withdrawn, because the new draft would overwrite the note that it restores.
    showSnackbar(null);
    dispatch(updateNoteDraft(date, note));
  }

  async function handleDelete() {
    // The keyboard would cover the snackbar that offers Undo.
    Keyboard.dismiss();
    if (!(await closeDraft())) return;
    const deletedCheckIn = dispatch(deleteCheckIn(date));
    if (deletedCheckIn) showUndo(t("deleted"), () => dispatch(saveCheckIn(deletedCheckIn)));
  }

  return {
    date,
    today,
    checkIn,
    handleSelectDate,
    handleSelectMood,
    handleChangeNote,
    handleDelete,
  };
}
