import type { LocalDate } from "@ringlet/domain/dates/localDate";
import type { Tracker, TrackerStep } from "@ringlet/domain/trackers/trackerSchema";
import type { TotalIssue } from "@ringlet/domain/trackers/trackerTotals";
import { describeDelta, describeTrackerIssue } from "@ringlet/i18n/describeTracker";
import {
  addTrackerStep,
  deleteTrackerStep,
  saveTrackerStep,
} from "@ringlet/store/trackers/trackerStepThunks";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useCompletionHaptic } from "../../hooks/useCompletionHaptic";
import { useFormatters } from "../../hooks/useFormatters";
import { useShowSnackbar } from "../common/overlays/SnackbarProvider";
import { useShowUndo } from "../common/overlays/useShowUndo";

/** Each action offers Undo, or shows why it was rejected. */
export function useStepActions(tracker: Tracker) {
  const { t } = useTranslation("trackers");
  const dispatch = useAppDispatch();
  const formatters = useFormatters();
  const playHaptic = useCompletionHaptic();
  const showSnackbar = useShowSnackbar();
  const showUndo = useShowUndo();

  function reportIssue(issue: TotalIssue | null) {
    if (issue) showSnackbar({ message: describeTrackerIssue(issue, formatters) });
  }

  function addStep(delta: number, date?: LocalDate) {
    const { stepId, issue } = dispatch(addTrackerStep(tracker.id, delta, date));
    reportIssue(issue);
    if (issue) return;
    playHaptic();
    const message = t("step.saved", { delta: describeDelta(tracker, delta, formatters) });
    showUndo(message, () => reportIssue(dispatch(deleteTrackerStep(stepId))));
  }

  /** Returns whether the step was deleted. */
  function deleteStep(step: TrackerStep): boolean {
    const issue = dispatch(deleteTrackerStep(step.id));
    reportIssue(issue);
    if (issue) return false;
    showUndo(t("step.deleted"), () => reportIssue(dispatch(saveTrackerStep(step))));
    return true;
  }

  return { addStep, deleteStep };
}
