import { useNavigation } from "@react-navigation/native";
import type { TrackerStep, TrackerStepDraft } from "@ringlet/domain/trackers/trackerSchema";
import type { TrackerStatus } from "@ringlet/domain/trackers/trackerStatus";
import { addAmounts } from "@ringlet/domain/trackers/trackerTotals";
import { formatAmount } from "@ringlet/i18n/describeTracker";
import { updateTrackerStep } from "@ringlet/store/trackers/trackerStepThunks";
import { useController, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { useAppDispatch, useToday } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { useEditorForm } from "../common/forms/useEditorForm";
import { createStepFormSchema, type StepFormValues } from "./trackerFormSchemas";
import { useStepActions } from "./useStepActions";

export function useStepEditor({ tracker, total }: TrackerStatus, step: TrackerStep | null) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const formatters = useFormatters();
  const today = useToday();
  const { addStep, deleteStep } = useStepActions(tracker);
  const baseTotal = addAmounts(total, -(step?.delta ?? 0));
  const schema = createStepFormSchema(baseTotal, formatters);

  function saveDraft(draft: TrackerStepDraft) {
    if (step) {
      dispatch(updateTrackerStep(step, draft));
    } else {
      addStep(draft.delta, draft.date);
    }
    navigation.goBack();
  }

  const { form, handleSave, closeEditor } = useEditorForm<StepFormValues, TrackerStepDraft>({
    schema,
    defaultValues: {
      operation: step && step.delta < 0 ? "subtract" : "add",
      amount: step ? formatAmount(tracker, Math.abs(step.delta), formatters) : "",
      date: step?.date ?? today,
    },
    fieldLabels: {},
    onSave: saveDraft,
  });
  const { control } = form;
  const { field } = useController({ control, name: "operation", rules: { deps: "amount" } });
  const draft = schema.safeParse(useWatch({ control })).data;
  // While the screen closes, `total` already includes the saved step.
  const isSaved = form.formState.isSubmitSuccessful;

  function handleDelete() {
    // The keyboard would cover the snackbar that reports a rejected deletion.
    Keyboard.dismiss();
    if (step && deleteStep(step)) closeEditor();
  }

  return {
    control,
    operationField: field,
    nextTotal: draft && !isSaved ? addAmounts(baseTotal, draft.delta) : null,
    handleSave,
    handleDelete,
  };
}
