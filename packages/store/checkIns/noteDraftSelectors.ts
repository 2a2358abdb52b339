import { checkInSchema } from "@ringlet/domain/checkIns/checkInSchema";
import type { RootState } from "../storeTypes";
import { selectCheckInOnDate } from "./checkInSelectors";

export const selectNoteDraft = (state: RootState) => state.data.deviceState.noteDraft;

/** Why the draft cannot be saved to its check-in. Null when it can, or when there is no draft. */
export function selectNoteDraftIssue(state: RootState): "tooLong" | "needsMood" | null {
  const draft = selectNoteDraft(state);
  if (!draft) return null;
  if (!checkInSchema.shape.note.safeParse(draft.note).success) return "tooLong";
  return draft.note.trim() && !selectCheckInOnDate(state, draft.date) ? "needsMood" : null;
}
