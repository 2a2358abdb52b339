import { TODAY } from "@ringlet/test/launchOptions";
import { openTestStore } from "@ringlet/test/openTestStore";
import { buildIncrementAction, WIDGET_DATA } from "@ringlet/test/widgetBuilders";
import { expect, test, vi } from "vitest";
import { lockSettingChanged } from "../appLock/appLockSlice";
import { saveCheckIn } from "../checkIns/checkInThunks";
import { incrementCompletion } from "../completions/completionThunks";
import { archiveItem } from "../items/itemThunks";
import { settingsChanged } from "../settings/settingsSlice";
import { itemPinned } from "../today/todaySlice";
import { WIDGET_DEBOUNCE_MS } from "./widgetListeners";

async function openUnlockedStore() {
  const { store, services } = await openTestStore({ data: WIDGET_DATA });
  store.dispatch(lockSettingChanged(false));
  await vi.advanceTimersByTimeAsync(0);
  services.widgetBridge.publishCount = 0;
  return { store, ...services };
}

test("the snapshot is locked until the lock setting has been read", async () => {
  const { services } = await openTestStore({ data: WIDGET_DATA });
  await vi.advanceTimersByTimeAsync(0);

  expect(services.widgetBridge.snapshot?.isLocked).toBe(true);
});

test("turning the lock on removes every name without a debounce", async () => {
  const { store, widgetBridge } = await openUnlockedStore();

  store.dispatch(lockSettingChanged(true));
  await vi.advanceTimersByTimeAsync(0);

  expect(JSON.stringify(widgetBridge.snapshot)).not.toMatch(/Read|Drink water|Stretch/);
});

test("consecutive increments publish once, after the last one", async () => {
  const { store, widgetBridge } = await openUnlockedStore();

  for (let index = 0; index < 3; index++) {
    store.dispatch(incrementCompletion("habit-2", TODAY));
    await vi.advanceTimersByTimeAsync(WIDGET_DEBOUNCE_MS - 1);
  }
  expect(widgetBridge.publishCount).toBe(0);

  await vi.advanceTimersByTimeAsync(10 * WIDGET_DEBOUNCE_MS);
  expect(widgetBridge.publishCount).toBe(1);
});

test.each(["inactive", "background"] as const)("the %s state ends the debounce", async (state) => {
  const { store, widgetBridge, lifecycle } = await openUnlockedStore();
  store.dispatch(incrementCompletion("habit-1", TODAY));

  lifecycle.emitChange(state);
  await vi.advanceTimersByTimeAsync(0);

  expect(widgetBridge.snapshot?.days[0]?.doneCount).toBe(2);
});

test("a change in the background is published without a debounce", async () => {
  const { store, widgetBridge, lifecycle } = await openUnlockedStore();
  lifecycle.emitChange("background");

  store.dispatch(saveCheckIn({ date: TODAY, mood: 5 }));
  await vi.advanceTimersByTimeAsync(0);

  expect(widgetBridge.snapshot?.days[0]?.mood).toBe(5);
});

test.each([
  ["a check-in", saveCheckIn({ date: TODAY, mood: 5 }), { mood: 5 }],
  ["an archived item", archiveItem("habit-1"), { totalCount: 2 }],
])("%s reaches the snapshot", async (_name, thunk, expectedDay) => {
  const { store, widgetBridge } = await openUnlockedStore();

  store.dispatch(thunk);
  await vi.advanceTimersByTimeAsync(WIDGET_DEBOUNCE_MS);

  expect(widgetBridge.snapshot?.days[0]).toMatchObject(expectedDay);
});

test("a change of look reaches the snapshot", async () => {
  const { store, widgetBridge } = await openUnlockedStore();

  store.dispatch(settingsChanged({ look: "calm" }));
  await vi.advanceTimersByTimeAsync(WIDGET_DEBOUNCE_MS);

  expect(widgetBridge.snapshot?.look).toBe("calm");
});

test("an unrelated change publishes nothing", async () => {
  const { store, widgetBridge } = await openUnlockedStore();

  store.dispatch(itemPinned("habit-1"));
  await vi.advanceTimersByTimeAsync(WIDGET_DEBOUNCE_MS);

  expect(widgetBridge.publishCount).toBe(0);
});

test("a return to the foreground applies the queue", async () => {
  const { widgetBridge, lifecycle } = await openUnlockedStore();
  widgetBridge.enqueueAction(buildIncrementAction());

  lifecycle.emitChange("active");
  await vi.advanceTimersByTimeAsync(0);

  expect(widgetBridge.snapshot?.days[0]?.doneCount).toBe(2);
});

test("an action queued while the app is active is applied", async () => {
  const { widgetBridge } = await openUnlockedStore();
  widgetBridge.enqueueAction(buildIncrementAction());

  widgetBridge.emitAction();
  await vi.advanceTimersByTimeAsync(0);

  expect(widgetBridge.snapshot?.days[0]?.doneCount).toBe(2);
});
