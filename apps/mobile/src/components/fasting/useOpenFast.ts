import { MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { selectOpenFast } from "@ringlet/store/fasting/fastSelectors";
import { useAppSelector } from "../../hooks/storeHooks";
import { useTimestamp } from "../../hooks/useTimestamp";

/** Re-renders the caller at each whole minute after the start of `openFast`. */
export function useOpenFast() {
  const openFast = useAppSelector(selectOpenFast);
  const now = useTimestamp(openFast ? MINUTE_MS : null, openFast && Date.parse(openFast.startAt));
  return { openFast, now };
}
