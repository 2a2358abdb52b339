import { TEST_PIN } from "@ringlet/test/appLockBuilders";
import {
  enterPin,
  LOCKED_TITLE,
  listHeadings,
  renderLockedApp,
  renderUnlockedApp,
} from "@ringlet/test/appLockInteractions";
import { buildHabit } from "@ringlet/test/builders";
import { createFaultyStorage } from "@ringlet/test/createFaultyStorage";
import { openDataTransfer } from "@ringlet/test/importInteractions";
import {
  enterText,
  flushPendingWork,
  openSection,
  openSettings,
  pressButton,
  pressControl,
} from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { pressHardwareBack, recordAnnouncements } from "@ringlet/test/systemInteractions";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { BackHandler, Keyboard, Modal, Platform } from "react-native";

const LOCK_SCREEN_TEXTS = [
  LOCKED_TITLE,
  "Enter your PIN to carry on.",
  ..."1234567890",
  "Forgot PIN",
];

const listTexts = () => screen.getAllByText(/./).map(({ props }) => props.children);

test("acceptance check 12, app lock: after 61 s in the background, the lock screen precedes any content", async () => {
  const app = await renderUnlockedApp();
  expect(screen.getByRole("checkbox", { name: "Read" })).toBeOnTheScreen();

  await app.suspendApp(61_000);

  expect(listTexts()).toEqual(LOCK_SCREEN_TEXTS);
});

test("a launch shows only the lock screen", async () => {
  await renderLockedApp();

  expect(listTexts()).toEqual(LOCK_SCREEN_TEXTS);
});

test("nothing is rendered until the secret has been read", async () => {
  const app = await renderLockedApp();
  jest.spyOn(app.services.secretStorage, "getSecret").mockReturnValue(new Promise(() => {}));

  await app.restartApp();

  expect(screen.toJSON()).toBeNull();
});

test("59 s in the background does not lock", async () => {
  const app = await renderUnlockedApp();

  await app.suspendApp(59_000);

  expect(listHeadings()).toContain("Today");
});

test("a clock set backwards locks", async () => {
  const app = await renderUnlockedApp();

  await app.suspendApp(-1000);

  expect(listHeadings()).toEqual([LOCKED_TITLE]);
});

test.each([
  ["a shortcut", ({ appShortcuts }) => appShortcuts.emitSelection("today")],
  ["a deep link", ({ incomingLinks }) => incomingLinks.emitUrl("ringlet://today")],
  ["a notification tap", ({ reminders }) => reminders.emitResponse("today")],
])("%s shows its screen only after the unlock", async (_description, emitEvent) => {
  const { services, suspendApp } = await renderUnlockedApp();
  await openSettings();
  await suspendApp(61_000);

  await act(async () => emitEvent(services));
  await flushPendingWork();
  expect(listTexts()).toEqual(LOCK_SCREEN_TEXTS);

  await enterPin(TEST_PIN);
  expect(listHeadings()).toContain("Today");
});

test.each(["getAllKeys", "multiGet"])(
  "a rejected %s shows the recovery screen only after the unlock",
  async (method) => {
    const storage = await createFaultyStorage();
    jest.spyOn(storage, method).mockRejectedValue(new Error(`${method} failed`));

    await renderLockedApp({ storage });
    expect(listTexts()).toEqual(LOCK_SCREEN_TEXTS);

    await enterPin(TEST_PIN);
    expect(listHeadings()).toContain("Ringlet couldn’t open your data");
  },
);

describe("an open sheet", () => {
  async function lockWithOpenSheet() {
    const app = await renderUnlockedApp();
    await pressButton("Add something");
    await app.suspendApp(61_000);
  }

  test("leaves the lock screen and nothing else, for screen readers too", async () => {
    await lockWithOpenSheet();

    expect(listTexts()).toEqual(LOCK_SCREEN_TEXTS);
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  test("returns after the unlock", async () => {
    await lockWithOpenSheet();

    await enterPin(TEST_PIN);

    expect(listHeadings()).toContain("Add something");
  });
});

describe("an open editor", () => {
  async function openEditor() {
    const app = await renderUnlockedApp();
    await openSection("Goals");
    await pressButton("Add goal");
    return app;
  }

  test("keeps its typed text", async () => {
    const app = await openEditor();
    await enterText("Title", "Swim a len");

    await app.suspendApp(61_000);
    await enterPin(TEST_PIN);

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Swim a len");
  });

  test("has its keyboard dismissed", async () => {
    const app = await openEditor();
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

    await app.suspendApp(61_000);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test("has its date picker unmounted, which is a native dialog on Android", async () => {
    const app = await openEditor();
    await pressButton(/^Due date, /);

    await app.suspendApp(61_000);

    expect(
      screen.queryAllByTestId("picker-Due date", { includeHiddenElements: true }),
    ).toHaveLength(0);
  });
});

test("an error behind the lock screen is announced only after the unlock", async () => {
  const storage = await createFaultyStorage({ items: [buildHabit()] });
  const app = await renderUnlockedApp({ storage });
  const pendingWrites = [];
  storage.faults.mutationLimit = 0;
  jest
    .spyOn(storage, "multiSet")
    .mockReturnValueOnce(new Promise((_resolve, reject) => pendingWrites.push({ reject })));
  await pressControl("checkbox", "Read");
  await app.suspendApp(61_000);
  const listAnnouncements = recordAnnouncements();

  await act(async () => pendingWrites[0].reject(new Error("multiSet failed")));
  expect(listAnnouncements()).toEqual([]);

  await enterPin(TEST_PIN);
  expect(listAnnouncements()).toContainEqual(expect.stringMatching(/not saved/));
});

test("an export that is ready after the app was left opens no share sheet", async () => {
  const { services } = await renderUnlockedApp();
  await openDataTransfer();

  fireEvent.press(screen.getByRole("button", { name: "Export to a file" }));
  await act(async () => services.lifecycle.emitChange("background"));
  await flushPendingWork();

  expect(services.fileTransfer.sharedFiles).toEqual([]);
});

if (Platform.OS === "android") {
  test("the hardware back button leaves the app and does not reach the content", async () => {
    const app = await renderUnlockedApp();
    await openSettings();
    await app.suspendApp(61_000);
    const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});

    await pressHardwareBack();
    await enterPin(TEST_PIN);

    expect(exitApp).toHaveBeenCalledTimes(1);
    expect(listHeadings()).toContain("Settings");
  });
}

describe("the app switcher", () => {
  test.each(["inactive", "background"])("shows a cover in the %s state", async (state) => {
    const { services } = await renderUnlockedApp();

    await act(async () => services.lifecycle.emitChange(state));

    expect(screen.getByTestId("background-cover")).toBeOnTheScreen();
    expect(services.appSwitcherCover.isEnabled).toBe(true);
  });

  test("shows a cover over an open sheet", async () => {
    const { services } = await renderUnlockedApp();
    await pressButton("Add something");

    await act(async () => services.lifecycle.emitChange("inactive"));

    const modal = within(screen.UNSAFE_getByType(Modal));
    expect(
      modal.getByTestId("background-cover", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test("shows no cover while the lock is off", async () => {
    const { services } = await renderApp();

    await act(async () => services.lifecycle.emitChange("background"));

    expect(screen.queryByTestId("background-cover")).toBeNull();
    expect(services.appSwitcherCover.isEnabled).toBe(false);
  });
});
