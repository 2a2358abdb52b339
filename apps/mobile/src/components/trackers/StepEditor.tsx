import { stepOperationSchema } from "@ringlet/domain/trackers/stepOperation";
import { isBinaryTracker, type TrackerStep } from "@ringlet/domain/trackers/trackerSchema";
import type { TrackerStatus } from "@ringlet/domain/trackers/trackerStatus";
import { describeProgress, describeTrackerStatus } from "@ringlet/i18n/describeTracker";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useToday } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { Button } from "../common/controls/Button";
import { ChoiceGroup } from "../common/controls/ChoiceGroup";
import { FormDateTimeField } from "../common/forms/DateTimeField";
import { EditorScreen } from "../common/forms/EditorScreen";
import { FormTextField } from "../common/forms/TextField";
import { Card } from "../common/layout/Card";
import { ListRow } from "../common/lists/ListRow";
import { getTrackerAppearance } from "../common/trackers/getTrackerAppearance";
import { useStepEditor } from "./useStepEditor";

/** Edits `step`, or creates a step when it is null. */
export function StepEditor({ status, step }: { status: TrackerStatus; step: TrackerStep | null }) {
  const { t } = useTranslation("trackers");
  const formatters = useFormatters();
  const today = useToday();
  const { control, operationField, nextTotal, handleSave, handleDelete } = useStepEditor(
    status,
    step,
  );
  const { tracker } = status;
  const { unit } = tracker;
  const amountLabel = t(operationField.value === "setTotal" ? "step.newTotal" : "step.amount");
  const operationOptions = stepOperationSchema.options
    .filter((operation) => step === null || operation !== "setTotal")
    .map((value) => ({ value, label: t(`step.operations.${value}`) }));
  const preview =
    nextTotal === null
      ? undefined
      : t("step.preview", { progress: describeProgress(tracker, nextTotal, formatters) });

  return (
    <EditorScreen
      title={t(step ? "step.editTitle" : `types.${tracker.type}.addStep`)}
      onSave={handleSave}
    >
      <Card>
        <ListRow
          {...getTrackerAppearance(tracker.type)}
          title={tracker.name}
          subtitle={describeTrackerStatus(status, formatters)}
        />
      </Card>
      {!isBinaryTracker(tracker) && (
        <>
          <ChoiceGroup
            label={t("step.operation")}
            options={operationOptions}
            value={operationField.value}
            onChange={operationField.onChange}
          />
          <FormTextField
            control={control}
            name="amount"
            label={unit ? t("step.labelWithUnit", { label: amountLabel, unit }) : amountLabel}
            hint={preview}
            inputMode="decimal"
            autoFocus={step === null}
            selectTextOnFocus
            onSubmitEditing={() => handleSave()}
          />
        </>
      )}
      <FormDateTimeField
        control={control}
        name="date"
        mode="date"
        label={t("step.date")}
        maxDate={today}
      />
      {step && (
        <Button variant="danger" icon={Trash} label={t("step.delete")} onPress={handleDelete} />
      )}
    </EditorScreen>
  );
}
