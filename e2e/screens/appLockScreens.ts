import {
  enableDeviceLock,
  enablePinLock,
  enterDigits,
  enterPin,
  openLockSettings,
  suspendUntilLocked,
  toggleLock,
  WRONG_PIN,
} from "../support/appLockSteps";
import type { ScreenDefinition } from "../support/screenDefinition";

const parameters = { deviceLock: "none" };

/** Defines a state that `openState` reaches from the lock screen's keypad. */
function defineLockedScreen(name: string, openState: ScreenDefinition["open"]): ScreenDefinition {
  return {
    name,
    parameters,
    async open(app) {
      await enablePinLock(app);
      await suspendUntilLocked(app);
      await openState(app);
    },
  };
}

export const APP_LOCK_SCREENS: ScreenDefinition[] = [
  { name: "app-lock-off", open: openLockSettings },
  { name: "app-lock-on", parameters, open: enablePinLock },
  { name: "app-lock-choose-pin", parameters, open: toggleLock },
  defineLockedScreen("app-lock-keypad", (app) => enterDigits(app, "25801")),
  defineLockedScreen("app-lock-lockout", async (app) => {
    for (let index = 0; index < 5; index++) await enterPin(app, WRONG_PIN);
    await app.page.getByRole("timer").waitFor();
  }),
  defineLockedScreen("app-lock-forgot-pin", (app) => app.pressButton("Forgot PIN")),
  {
    name: "app-lock-device",
    async open(app) {
      await enableDeviceLock(app);
      await suspendUntilLocked(app);
      await app.page.getByRole("button", { name: "Unlock", disabled: false }).waitFor();
    },
  },
  {
    name: "settings-privacy",
    async open(app) {
      await app.openSettings();
      await app.pressButton(/^Privacy, /);
    },
  },
  {
    name: "settings-delete-all-data",
    async open(app) {
      await app.openSettings();
      await app.pressButton("Delete all data");
    },
  },
];
