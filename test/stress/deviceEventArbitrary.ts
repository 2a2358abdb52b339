import { addDays, DAY_MS, toLocalDate } from "@ringlet/domain/dates/localDate";
import { lockSettingChanged } from "@ringlet/store/appLock/appLockSlice";
import { deleteAllData } from "@ringlet/store/reset/deleteAllData";
import fc from "fast-check";
import { vi } from "vitest";
import { storeStepArbitrary } from "../storeActions/storeStepArbitrary";
import { moodArbitrary } from "../storeActions/valueArbitraries";
import type { SimulatedDevice } from "./launchSimulatedDevice";

// Pago Pago and Kiritimati are 25 hours apart. The other three change their clocks.
const timeZone = fc.constantFrom(
  "Pacific/Pago_Pago",
  "America/Havana",
  "Europe/London",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
);
const lifecycleState = fc.constantFrom("active", "inactive", "background");
const clockChangeDays = fc.integer({ min: -60, max: 90 });
const widgetDayOffset = fc.integer({ min: -3, max: 3 });
const noParameter = fc.constant(null);

/** `name` and `parameter` make a counterexample readable. `weight` is the relative frequency. */
function defineEvent<Parameter>(
  name: string,
  weight: number,
  parameterArbitrary: fc.Arbitrary<Parameter>,
  applyEvent: (device: SimulatedDevice, parameter: Parameter) => unknown,
) {
  const arbitrary = parameterArbitrary.map((parameter) => ({
    name,
    parameter,
    applyEvent: (device: SimulatedDevice) => applyEvent(device, parameter),
  }));
  return { weight, arbitrary };
}

/** The app applies the action at its next launch, return to the foreground or widget update. */
function enqueueWidgetAction({ services }: SimulatedDevice, dayOffset: number, fields: object) {
  const date = addDays(toLocalDate(Date.now()), dayOffset);
  services.widgetBridge.enqueueAction({ id: services.createId(), date, ...fields });
}

export const deviceEventArbitrary = fc.oneof(
  defineEvent("dispatchAction", 400, storeStepArbitrary, ({ store }, { clockChangeMs, action }) => {
    vi.setSystemTime(Date.now() + clockChangeMs);
    store.dispatch(action.thunk);
  }),
  defineEvent("changeLockSetting", 4, fc.boolean(), ({ store }, isLockOn) =>
    store.dispatch(lockSettingChanged(isLockOn)),
  ),
  defineEvent("deleteAllData", 1, noParameter, ({ store }) => store.dispatch(deleteAllData())),

  defineEvent(
    "pressWidgetRing",
    15,
    fc.tuple(widgetDayOffset, fc.nat(20)),
    (device, [dayOffset, itemIndex]) => {
      const itemId = Object.keys(device.store.getState().data.items)[itemIndex] ?? "deleted-item";
      enqueueWidgetAction(device, dayOffset, { type: "incrementCompletion", itemId });
    },
  ),
  defineEvent(
    "pressWidgetMood",
    5,
    fc.tuple(widgetDayOffset, moodArbitrary),
    (device, [dayOffset, mood]) =>
      enqueueWidgetAction(device, dayOffset, { type: "setMood", mood }),
  ),

  defineEvent("changeLifecycle", 20, lifecycleState, ({ services }, state) =>
    services.lifecycle.emitChange(state),
  ),
  defineEvent("changeClock", 8, clockChangeDays, (_device, dayCount) =>
    vi.setSystemTime(Date.now() + dayCount * DAY_MS),
  ),
  defineEvent("changeTimeZone", 8, timeZone, (_device, name) => vi.stubEnv("TZ", name)),
  defineEvent("rejectWrites", 5, noParameter, (device) => device.rejectWrites()),
  defineEvent("acceptWrites", 15, noParameter, (device) => device.acceptWrites()),
);
