import { Screen } from "./Screen";
import { StackHeader } from "./StackHeader";

/** Shown by a detail route between the deletion of its record and the end of its exit animation. */
export function DeletedRecordScreen() {
  return <Screen header={<StackHeader />} />;
}
