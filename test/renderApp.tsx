import { createSeededStorage } from "@ringlet/dev/fakes/createSeededStorage";
import { App } from "@ringlet/mobile/src/App";
import type { DateTimePickerProps } from "@ringlet/platform/dateTimePicker";
import { openDatabase } from "@ringlet/store/persistence/database";
import { act, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { buildUserData } from "./builders";
import { createTestServices } from "./createTestServices";
import { advanceTime, flushPendingWork } from "./interactions";
import { DEFAULT_NOW, type LaunchOptions } from "./launchOptions";

/** `pickDateTime` finds this element, and its event reaches the `onChange` prop. */
function FakeDateTimePicker({ label }: DateTimePickerProps) {
  return <View testID={`picker-${label}`} />;
}

/** Renders the real app on test services, under Jest's fake timers, and waits for it to load. */
export async function renderApp({
  data,
  now = DEFAULT_NOW,
  services: overrides,
}: LaunchOptions = {}) {
  jest.setSystemTime(new Date(now));
  const services = {
    ...createTestServices(),
    DateTimePicker: FakeDateTimePicker,
    storage: createSeededStorage(buildUserData(data)),
    ...overrides,
  };

  async function launchApp() {
    render(<App services={services} />);
    await flushPendingWork();
    await flushPendingWork();
  }

  /** Stops the app and launches it again on the same storage, `delayMs` later. */
  async function restartApp(delayMs = 0) {
    screen.unmount();
    jest.setSystemTime(Date.now() + delayMs);
    await launchApp();
  }

  /** Sends the app to the background for `durationMs`, during which no timer runs. */
  async function suspendApp(durationMs: number) {
    await act(async () => services.lifecycle.emitChange("background"));
    jest.setSystemTime(Date.now() + durationMs);
    await act(async () => services.lifecycle.emitChange("active"));
    await flushPendingWork();
  }

  /** Returns what the next launch would load. */
  async function readStoredData() {
    await advanceTime(50);
    return (await openDatabase(services.storage)).loadedData;
  }

  await launchApp();
  return { services, readStoredData, restartApp, suspendApp };
}
