import { createContext, type ReactNode, useEffect, useMemo, useState } from "react";
import { Keyboard } from "react-native";
import { useRequiredContext } from "../../../hooks/useRequiredContext";
import { useServices } from "../../../hooks/useServices";
import { useIsContentLocked } from "../appLock/useIsContentLocked";
import type { Action } from "../controls/Button";
import { announceMessage } from "../display/useAnnouncement";

const SNACKBAR_DURATION_MS = 5000;

export type SnackbarContent = {
  message: string;
  actions?: Action[];
  /** Leaves the rows' trailing controls uncovered, so that the next tap on a ring cannot hit Undo. */
  isNarrow?: boolean;
};
type ShowSnackbar = (content: SnackbarContent | null) => void;
type SnackbarState = { content: SnackbarContent | null; isPersistent: boolean };

// Two contexts, so that showing a snackbar does not re-render the components that can show one.
const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);
export const SnackbarStateContext = createContext<SnackbarState>({
  content: null,
  isPersistent: false,
});

/** Returns a function that replaces the current snackbar. Null hides it. */
export function useShowSnackbar(): ShowSnackbar {
  return useRequiredContext(ShowSnackbarContext, "SnackbarProvider");
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const { deviceSettings, lifecycle } = useServices();
  const isLocked = useIsContentLocked();
  const [content, setContent] = useState<SnackbarContent | null>(null);
  const [isPersistent, setIsPersistent] = useState(false);
  const state = useMemo(() => ({ content, isPersistent }), [content, isPersistent]);

  useEffect(() => {
    if (!content || isLocked) return;
    announceMessage(content.message);
    deviceSettings.isScreenReaderEnabled().then(setIsPersistent);
  }, [content, deviceSettings, isLocked]);

  // The keyboard would cover the snackbar, and an action such as Undo would expire unseen.
  useEffect(() => {
    if (content?.actions?.length) Keyboard.dismiss();
  }, [content]);

  useEffect(() => {
    if (!content || isPersistent) return;
    const timeoutId = setTimeout(() => setContent(null), SNACKBAR_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [content, isPersistent]);

  // Timers stop in the background, so an Undo could otherwise return on a later day.
  useEffect(
    () =>
      lifecycle.addChangeListener((lifecycleState) => {
        if (lifecycleState === "background") setContent(null);
      }),
    [lifecycle],
  );

  return (
    <ShowSnackbarContext value={setContent}>
      <SnackbarStateContext value={state}>{children}</SnackbarStateContext>
    </ShowSnackbarContext>
  );
}
