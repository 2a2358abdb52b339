import type { NavigationContainerRef } from "@react-navigation/native";
import { type Destination, parseAppLink, parseDestination } from "@ringlet/domain/links/appLinks";
import { getTriggerDestination } from "@ringlet/domain/reminders/reminderTrigger";
import { selectIsOnboarded } from "@ringlet/store/onboarding/onboardingSelectors";
import { useEffect, useState } from "react";
import { useLockState } from "../components/common/appLock/useAppLock";
import { useIsContentLocked } from "../components/common/appLock/useIsContentLocked";
import { useAppSelector } from "../hooks/storeHooks";
import { useServices } from "../hooks/useServices";
import { openDestination } from "./openDestination";
import type { RootStackParamList } from "./routes";

/**
 * Opens the screen that a link, an app-icon shortcut or a tapped reminder requests. The latest
 * request waits for the navigator and the unlock. A request during onboarding is ignored.
 */
export function useExternalNavigation(
  navigation: NavigationContainerRef<RootStackParamList>,
  isNavigationReady: boolean,
): void {
  const { appShortcuts, incomingLinks, reminders } = useServices();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const [pendingDestination, setPendingDestination] = useState<Destination | null>(null);
  const isLocked = useIsContentLocked();
  // A request can arrive before the return to the foreground, which decides whether the app locks.
  const { isForeground } = useLockState();
  const canNavigate = isNavigationReady && isForeground && !isLocked;

  useEffect(() => {
    const removeCallbacks = [
      incomingLinks.addUrlListener((url) => setPendingDestination(parseAppLink(url))),
      appShortcuts.addSelectionListener((id) => setPendingDestination(parseDestination(id))),
      reminders.addResponseListener((id) => setPendingDestination(getTriggerDestination(id))),
    ];
    return () => {
      for (const removeListener of removeCallbacks) removeListener();
    };
  }, [appShortcuts, incomingLinks, reminders]);

  useEffect(() => {
    if (pendingDestination === null || !canNavigate) return;
    setPendingDestination(null);
    if (isOnboarded) openDestination(navigation, pendingDestination);
  }, [canNavigate, isOnboarded, navigation, pendingDestination]);
}
