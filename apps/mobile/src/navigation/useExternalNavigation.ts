import type { NavigationContainerRef } from "@react-navigation/native";
import { type Destination, parseAppLink, parseDestination } from "@ringlet/domain/links/appLinks";
import { getTriggerDestination } from "@ringlet/domain/reminders/reminderTrigger";
import { selectIsOnboarded } from "@ringlet/store/onboarding/onboardingSelectors";
import { useEffect, useState } from "react";
import { useAppSelector } from "../hooks/storeHooks";
import { useServices } from "../hooks/useServices";
import { openDestination } from "./openDestination";
import type { RootStackParamList } from "./routes";

/**
 * Opens the screen that a link, an app-icon shortcut or a tapped reminder requests. The latest
 * request waits until `canNavigate` is true. A request during onboarding is ignored.
 */
export function useExternalNavigation(
  navigation: NavigationContainerRef<RootStackParamList>,
  canNavigate: boolean,
): void {
  const { appShortcuts, incomingLinks, reminders } = useServices();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const [pendingDestination, setPendingDestination] = useState<Destination | null>(null);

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
