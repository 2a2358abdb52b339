import { screen } from "@testing-library/react-native";
import { buildLockSecrets, TEST_PIN } from "./appLockBuilders";
import { buildHabit } from "./builders";
import { pressButton } from "./interactions";
import type { LaunchOptions } from "./launchOptions";
import { renderApp } from "./renderApp";

export const LOCKED_TITLE = "Ringlet is locked";

export async function enterPin(pin: string) {
  for (const digit of pin) await pressButton(digit);
  await pressButton("Continue");
}

/** Launches the app with one habit, "Read", and by default with a PIN lock. */
export async function renderLockedApp(services: LaunchOptions["services"] = {}) {
  return renderApp({
    data: { items: [buildHabit()] },
    services: { secretStorage: await buildLockSecrets(), ...services },
  });
}

export async function renderUnlockedApp(services: LaunchOptions["services"] = {}) {
  const app = await renderLockedApp(services);
  await enterPin(TEST_PIN);
  return app;
}

/** Returns the text of each heading that is visible and accessible. */
export function listHeadings(): string[] {
  return screen.queryAllByRole("heading").map(({ props }) => props.children);
}
