import { checkInSchema } from "@ringlet/domain/checkIns/checkInSchema";
import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { describeFieldIssue } from "@ringlet/i18n/describeFieldIssue";
import type { LifecycleState } from "@ringlet/platform/appLifecycle";
import { selectCheckInOnDate } from "@ringlet/store/checkIns/checkInSelectors";
import { saveCheckIn } from "@ringlet/store/checkIns/checkInThunks";
import { flushUserData } from "@ringlet/store/persistence/persistenceThunks";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { useServices } from "../../hooks/useServices";
import { useConfirm } from "../common/overlays/ConfirmProvider";
import { useStableCallback } from "./useStableCallback";

const AUTOSAVE_DELAY_MS = 500;

/**
 * The check-in of `selectedDate` and its autosaved note. Typing opens a draft, which keeps its
 * date until it is closed, so text that is typed across midnight stays in one check-in.
 */
export function useNoteDraft(selectedDate: LocalDate) {
  const { t } = useTranslation("checkIns");
  const { lifecycle } = useServices();
  const { formatNumber } = useFormatters();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [draft, setDraft] = useState<{ date: LocalDate; note: string } | null>(null);
  const date = draft?.date ?? selectedDate;
  const checkIn = useAppSelector((state) => selectCheckInOnDate(state, date));

  const storedNote = checkIn?.note ?? "";
  const note = draft?.note ?? storedNote;
  const isDirty = note.trim() !== storedNote;
  const noteError = checkInSchema.shape.note.safeParse(note, {
    error: (issue) => describeFieldIssue(issue, t("note.label"), formatNumber),
  }).error?.issues[0]?.message;

  /** Returns false when `note` cannot be stored: it is invalid, or `date` has no mood yet. */
  const saveDraft = useStableCallback(() => {
    if (!isDirty) return true;
    if (!checkIn || noteError) return false;
    dispatch(saveCheckIn({ ...checkIn, note }));
    return true;
  });

  const handleLifecycleChange = useStableCallback((lifecycleState: LifecycleState) => {
    if (lifecycleState === "active") return;
    const isSaved = saveDraft();
    // The store's own flush for this lifecycle change started before `saveDraft`.
    dispatch(flushUserData());
    if (isSaved && lifecycleState === "background") setDraft(null);
  });

  useEffect(
    () => lifecycle.addChangeListener(handleLifecycleChange),
    [lifecycle, handleLifecycleChange],
  );

  useEffect(() => {
    if (!draft || !checkIn) return;
    const timeoutId = setTimeout(saveDraft, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [draft, checkIn, saveDraft]);

  function confirmDiscard() {
    return confirm({
      title: t("discardNote.title"),
      message: t(noteError ? "discardNote.tooLong" : "discardNote.needsMood"),
      confirmLabel: t("discard.confirm"),
      cancelLabel: t("discard.cancel"),
    });
  }

  /** Saves the draft, or asks to discard it. Resolves to false when the user keeps editing. */
  async function closeDraft(): Promise<boolean> {
    const isClosed = saveDraft() || (await confirmDiscard());
    if (isClosed) setDraft(null);
    return isClosed;
  }

  function setNote(text: string) {
    setDraft({ date, note: text });
  }

  return { date, checkIn, note, noteError, isDirty, setNote, closeDraft };
}
