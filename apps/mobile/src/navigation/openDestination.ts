import type { NavigationContainerRef } from "@react-navigation/native";
import type { Destination } from "@ringlet/domain/links/appLinks";
import { createTodayResetParams } from "./createTodayResetParams";
import type { RootStackParamList } from "./routes";

const ROUTE_NAMES = {
  checkIn: "CheckIn",
  focus: "Focus",
  wins: "Wins",
  recurringItems: "RecurringItems",
} as const;

/**
 * Pushes the screen of `destination`, or pops back to it if it is in the stack. A pop is subject to
 * `usePreventRemove`, so an edited form asks before it is discarded.
 */
export function openDestination(
  navigation: Pick<NavigationContainerRef<RootStackParamList>, "navigate">,
  destination: Destination,
): void {
  if (destination === "today") {
    const params = createTodayResetParams();
    navigation.navigate("Tabs", { screen: "Today", params }, { pop: true });
  } else {
    navigation.navigate(ROUTE_NAMES[destination], undefined, { pop: true });
  }
}
