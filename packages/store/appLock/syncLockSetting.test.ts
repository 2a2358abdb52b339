import { TEST_PIN, WRONG_PIN } from "@ringlet/test/appLockBuilders";
import { buildHabit, buildUserData } from "@ringlet/test/builders";
import { openTestStore } from "@ringlet/test/openTestStore";
import { expect, test, vi } from "vitest";
import { userDataReplaced } from "../userData";
import { selectIsLockOn } from "./appLockSlice";
import { createAppLock } from "./createAppLock";
import { syncLockSetting } from "./syncLockSetting";

async function openSyncedStore() {
  const { store, services } = await openTestStore();
  const appLock = createAppLock(services);
  syncLockSetting(appLock, store);
  return { appLock, services, store };
}

test("the lock counts as on until its secret has been read", async () => {
  const { appLock, store } = await openSyncedStore();
  expect(selectIsLockOn(store.getState())).toBe(true);

  await appLock.loadConfig();

  expect(selectIsLockOn(store.getState())).toBe(false);
});

test("the lock counts as on when its secret is unreadable", async () => {
  const { appLock, services, store } = await openSyncedStore();
  vi.spyOn(services.secretStorage, "getSecret").mockRejectedValue(new Error("getSecret failed"));

  await appLock.loadConfig();

  expect(selectIsLockOn(store.getState())).toBe(true);
});

test("setPin turns the store's setting on", async () => {
  const { appLock, store } = await openSyncedStore();
  await appLock.loadConfig();

  await appLock.setPin(TEST_PIN);

  expect(selectIsLockOn(store.getState())).toBe(true);
});

test("disableLock turns the store's setting off", async () => {
  const { appLock, store } = await openSyncedStore();
  await appLock.setPin(TEST_PIN);

  await appLock.disableLock();

  expect(selectIsLockOn(store.getState())).toBe(false);
});

test("no lock setting enters the user data, which is what is stored and exported", async () => {
  const { appLock, store } = await openSyncedStore();
  const dataBeforeLock = store.getState().data;

  await appLock.setPin(TEST_PIN);
  await appLock.unlockWithPin(WRONG_PIN);

  expect(store.getState().data).toBe(dataBeforeLock);
});

test("replacing the user data, as an import does, leaves the lock on", async () => {
  const { appLock, store } = await openSyncedStore();
  await appLock.setPin(TEST_PIN);

  store.dispatch(userDataReplaced(buildUserData({ items: [buildHabit()] })));
  await appLock.loadConfig();

  expect(selectIsLockOn(store.getState())).toBe(true);
});
