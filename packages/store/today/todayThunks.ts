import { type LocalDate, toLocalDate } from "@ringlet/domain/dates/localDate";
import type { AppThunk } from "../storeTypes";
import { dateChanged, selectToday } from "./todaySlice";

/** Sets the store's date from the clock, and returns it. */
export function refreshToday(): AppThunk<LocalDate> {
  return (dispatch, getState, { clock }) => {
    const today = toLocalDate(clock.getTimestamp());
    if (today !== selectToday(getState())) dispatch(dateChanged(today));
    return today;
  };
}
