import { selectCheckInOnDate } from "@ringlet/store/checkIns/checkInSelectors";
import { selectToday } from "@ringlet/store/today/todaySlice";
import { useAppSelector } from "../../hooks/storeHooks";

/** Returns undefined until today has a check-in. */
export function useTodayMood() {
  return useAppSelector((state) => selectCheckInOnDate(state, selectToday(state))?.mood);
}
