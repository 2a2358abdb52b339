import type { MilestoneDraft } from "@ringlet/domain/goals/goalDraft";
import { useEffect } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { useShowSnackbar } from "../common/overlays/SnackbarProvider";
import { useShowUndo } from "../common/overlays/useShowUndo";
import type { GoalForm } from "./goalForm";

/**
 * Edits `milestones` as one form value. `SortableList` updates its rows one render late, so rows
 * bound by index with `useFieldArray` would write to the wrong entry after a move or a deletion.
 */
export function useMilestonesField(form: GoalForm) {
  const { t } = useTranslation("goals");
  const { createId } = useServices();
  const showSnackbar = useShowSnackbar();
  const showUndo = useShowUndo({ isNarrow: true });
  const { field, formState } = useController({ control: form.control, name: "milestones" });
  const getMilestones = () => form.getValues("milestones");

  // Undo changes the form, so its snackbar closes with the editor.
  useEffect(() => () => showSnackbar(null), [showSnackbar]);

  async function addPendingMilestone() {
    const isValid = await form.trigger("pendingMilestoneTitle");
    const title = form.getValues("pendingMilestoneTitle")?.trim();
    if (isValid && title) {
      field.onChange([...getMilestones(), { id: createId(), title }]);
      form.setValue("pendingMilestoneTitle", "", { shouldDirty: true });
    }
    form.setFocus("pendingMilestoneTitle");
  }

  function renameMilestone(id: string, title: string) {
    field.onChange(
      getMilestones().map((milestone) => (milestone.id === id ? { id, title } : milestone)),
    );
  }

  function insertMilestone(milestone: MilestoneDraft, index: number) {
    const milestones = [...getMilestones()];
    milestones.splice(index, 0, milestone);
    field.onChange(milestones);
  }

  function deleteMilestone(milestone: MilestoneDraft, index: number) {
    field.onChange(getMilestones().filter(({ id }) => id !== milestone.id));
    showUndo(t("snackbar.milestoneDeleted"), () => insertMilestone(milestone, index));
  }

  function moveMilestone(fromIndex: number, toIndex: number) {
    const milestones = [...getMilestones()];
    const movedMilestones = milestones.splice(fromIndex, 1);
    milestones.splice(toIndex, 0, ...movedMilestones);
    field.onChange(milestones);
  }

  return {
    milestones: field.value,
    errors: formState.errors.milestones,
    /** The form focuses this input when Save fails on a milestone. */
    invalidInputRef: field.ref,
    addPendingMilestone,
    renameMilestone,
    deleteMilestone,
    moveMilestone,
  };
}
