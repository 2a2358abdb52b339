import { selectTrackerStatus, selectTrackerStep } from "@ringlet/store/trackers/trackerSelectors";
import { useAppSelector } from "../../hooks/storeHooks";
import type { PageProps } from "../../navigation/routes";
import { DeletedRecordScreen } from "../common/layout/DeletedRecordScreen";
import { StepEditor } from "./StepEditor";

export function TrackerStepEditorPage({ route }: PageProps<"TrackerStepEditor">) {
  const { trackerId, stepId } = route.params;
  const status = useAppSelector((state) => selectTrackerStatus(state, trackerId));
  const step = useAppSelector((state) => selectTrackerStep(state, stepId));

  if (!status || (stepId !== undefined && !step)) return <DeletedRecordScreen />;
  return <StepEditor status={status} step={step} />;
}
