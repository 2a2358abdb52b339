import { type CheckIn, checkInSchema } from "@ringlet/domain/checkIns/checkInSchema";
import type { LocalDate } from "@ringlet/domain/dates/localDate";
import type { AppThunk } from "../storeTypes";
import { selectCheckInOnDate } from "./checkInSelectors";
import { checkInsDeleted, checkInsSaved } from "./checkInsSlice";

type CheckInFields = Pick<CheckIn, "date" | "mood"> & Partial<Pick<CheckIn, "note">>;

/** Creates the check-in of `date`, or edits the existing one. An omitted `note` is unchanged. */
export function saveCheckIn({ date, mood, note }: CheckInFields): AppThunk {
  return (dispatch, getState, { createId }) => {
    const existingCheckIn = selectCheckInOnDate(getState(), date);
    const checkIn = checkInSchema.parse({
      id: existingCheckIn?.id ?? createId(),
      date,
      mood,
      note: note === undefined ? existingCheckIn?.note : note,
    });
    dispatch(checkInsSaved([checkIn]));
  };
}

/** Returns the deleted check-in, or undefined when `date` has none. */
export function deleteCheckIn(date: LocalDate): AppThunk<CheckIn | undefined> {
  return (dispatch, getState) => {
    const checkIn = selectCheckInOnDate(getState(), date);
    if (checkIn) dispatch(checkInsDeleted([checkIn.id]));
    return checkIn;
  };
}
