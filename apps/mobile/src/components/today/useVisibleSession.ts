import { useFocusEffect } from "@react-navigation/native";
import { isBreakOffered } from "@ringlet/domain/focus/breakOffer";
import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import { hasEndedBy } from "@ringlet/domain/focus/focusTiming";
import { selectActiveSession, selectLatestSession } from "@ringlet/store/focus/focusSelectors";
import { useCallback, useState } from "react";
import { useAppSelector } from "../../hooks/storeHooks";
import { useServices } from "../../hooks/useServices";

/**
 * Returns the session that is active or has a break offer. Both are evaluated at the start of the
 * user's visit, so the card does not disappear and move the rings until the user leaves.
 */
export function useVisibleSession(): FocusSession | null {
  const { clock, lifecycle } = useServices();
  const session = useAppSelector(
    (state) => selectActiveSession(state) ?? selectLatestSession(state),
  );
  const [visitTimestamp, setVisitTimestamp] = useState<number | null>(null);
  const timestamp = visitTimestamp ?? clock.getTimestamp();
  const isVisible =
    session !== null && (!hasEndedBy(session, timestamp) || isBreakOffered(session, timestamp));

  useFocusEffect(
    useCallback(() => {
      if (!isVisible) return;
      const startVisit = () => setVisitTimestamp(clock.getTimestamp());
      startVisit();
      const removeListener = lifecycle.addChangeListener(startVisit);
      return () => {
        removeListener();
        setVisitTimestamp(null);
      };
    }, [clock, isVisible, lifecycle]),
  );

  return isVisible ? session : null;
}
