import { createMemoryStorage } from "@ringlet/dev/fakes/createMemoryStorage";
import { POINTER_KEY } from "@ringlet/store/persistence/storageLayout";
import { buildLockSecrets, TEST_PIN, WRONG_PIN } from "@ringlet/test/appLockBuilders";
import { createFakeDeviceAuthentication } from "@ringlet/test/appLockFakes";
import {
  enterPin,
  LOCKED_TITLE,
  listHeadings,
  renderLockedApp,
  renderUnlockedApp,
} from "@ringlet/test/appLockInteractions";
import { createFaultyStorage } from "@ringlet/test/createFaultyStorage";
import { advanceTime, pressButton, pressButtonTwice } from "@ringlet/test/interactions";
import { screen } from "@testing-library/react-native";

const ONBOARDING_TITLE = "Welcome to Ringlet";

async function confirmDeletion() {
  await pressButton("Delete all data");
  await pressButton("Delete for good");
}

describe("the keypad", () => {
  test("reports a wrong PIN and clears it", async () => {
    await renderLockedApp();

    await enterPin(WRONG_PIN);

    expect(screen.getByRole("alert")).toHaveTextContent("That PIN isn’t right. Try again.");
    expect(screen.getByLabelText("0 digits entered")).toBeOnTheScreen();
  });

  test("deletes the last digit", async () => {
    await renderLockedApp();
    await pressButton("9");

    await pressButton("Delete last digit");
    await enterPin(TEST_PIN);

    expect(listHeadings()).toContain("Today");
  });

  test("counts a double press of Continue as one attempt", async () => {
    const { services } = await renderLockedApp();
    for (const digit of WRONG_PIN) await pressButton(digit);

    await pressButtonTwice("Continue");

    expect(await services.secretStorage.getSecret("appLock")).toContain('"failedAttemptCount":1');
  });

  test("is disabled for 30 s after 5 wrong attempts, across a restart", async () => {
    const app = await renderLockedApp();
    for (let index = 0; index < 5; index++) await enterPin(WRONG_PIN);

    await app.restartApp(10_000);
    expect(screen.getByText("Try again in 20 seconds")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "1" })).toBeDisabled();

    await advanceTime(20_000);
    await enterPin(TEST_PIN);
    expect(listHeadings()).toContain("Today");
  });
});

describe("a device lock", () => {
  async function renderWithDeviceLock(behavior = {}) {
    const deviceAuthentication = Object.assign(createFakeDeviceAuthentication(), behavior);
    const secretStorage = await buildLockSecrets("device");
    return {
      deviceAuthentication,
      ...(await renderLockedApp({ deviceAuthentication, secretStorage })),
    };
  }

  test("prompts at launch and unlocks", async () => {
    const { deviceAuthentication } = await renderWithDeviceLock();

    expect(deviceAuthentication.promptMessages).toEqual(["Unlock Ringlet"]);
    expect(listHeadings()).toContain("Today");
  });

  test("stays locked after a cancelled prompt, and a resume does not prompt again", async () => {
    const app = await renderWithDeviceLock({ isUserRecognized: false });

    await app.suspendApp(1000);

    expect(listHeadings()).toEqual([LOCKED_TITLE]);
    expect(app.deviceAuthentication.promptMessages).toHaveLength(1);
  });

  test("prompts again on Unlock", async () => {
    const app = await renderWithDeviceLock({ isUserRecognized: false });
    app.deviceAuthentication.isUserRecognized = true;

    await pressButton("Unlock");

    expect(listHeadings()).toContain("Today");
  });

  test("reports a rejected prompt and stays locked", async () => {
    await renderWithDeviceLock({
      authenticateUser: () => Promise.reject(new Error("No activity")),
    });

    expect(screen.getByRole("alert")).toHaveTextContent(/That didn’t work/);
    expect(listHeadings()).toEqual([LOCKED_TITLE]);
  });

  test("that was removed is replaced by a new PIN", async () => {
    await renderWithDeviceLock({ isDeviceLockSet: false });
    expect(listHeadings()).toEqual(["Choose a PIN"]);

    await enterPin(TEST_PIN);
    await enterPin(TEST_PIN);

    expect(listHeadings()).toContain("Today");
  });

  test("is not used once a PIN is set", async () => {
    const { services } = await renderLockedApp();

    expect(await services.deviceAuthentication.hasDeviceLock()).toBe(true);
    expect(services.deviceAuthentication.promptMessages).toEqual([]);
  });
});

describe("an unreadable secret", () => {
  async function renderWithUnreadableSecret() {
    const secretStorage = await buildLockSecrets();
    const getSecret = jest
      .spyOn(secretStorage, "getSecret")
      .mockRejectedValue(new Error("getSecret failed"));
    await renderLockedApp({ secretStorage });
    return getSecret;
  }

  test("keeps the app locked after a failed retry", async () => {
    await renderWithUnreadableSecret();

    await pressButton("Try again");

    expect(listHeadings()).toEqual([LOCKED_TITLE]);
    expect(screen.getByRole("alert")).toHaveTextContent(/That didn’t work/);
  });

  test("leads to the keypad when a retry succeeds", async () => {
    const getSecret = await renderWithUnreadableSecret();
    getSecret.mockRestore();

    await pressButton("Try again");

    expect(screen.getByText("Enter your PIN to carry on.")).toBeOnTheScreen();
  });
});

describe("Forgot PIN", () => {
  test("offers only Delete all data", async () => {
    await renderLockedApp();

    await pressButton("Forgot PIN");

    const labels = screen.getAllByRole("button").map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(["Back to the keypad", "Delete all data"]);
  });

  test("deletes the data and disables the lock", async () => {
    const app = await renderLockedApp();
    await pressButton("Forgot PIN");

    await confirmDeletion();

    expect(listHeadings()).toEqual([ONBOARDING_TITLE]);
    expect((await app.readStoredData()).items).toEqual({});
  });

  test("deletes data that cannot be loaded", async () => {
    await renderLockedApp({ storage: createMemoryStorage(new Map([[POINTER_KEY, "{"]])) });
    await pressButton("Forgot PIN");

    await confirmDeletion();

    expect(listHeadings()).toEqual([ONBOARDING_TITLE]);
  });

  test("discards a dialog that was open behind the lock screen", async () => {
    const app = await renderUnlockedApp();
    await pressButton(/^Read, /);
    await pressButton("Delete");
    await app.suspendApp(61_000);
    await pressButton("Forgot PIN");

    await confirmDeletion();

    expect(listHeadings()).toEqual([ONBOARDING_TITLE]);
  });

  test("reports a failed deletion and stays locked", async () => {
    const storage = await createFaultyStorage();
    storage.faults.mutationLimit = 0;
    await renderLockedApp({ storage });
    await pressButton("Forgot PIN");

    await confirmDeletion();

    expect(screen.getByRole("alert")).toHaveTextContent("Your data couldn’t be deleted");
    expect(listHeadings()).toEqual(["Forgot your PIN?"]);
  });
});

test("the lock of an earlier install does not lock a first launch", async () => {
  await renderLockedApp({ storage: createMemoryStorage() });

  expect(listHeadings()).toEqual([ONBOARDING_TITLE]);
});
