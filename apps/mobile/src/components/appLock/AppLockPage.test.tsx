import { buildLockSecrets, TEST_PIN, WRONG_PIN } from "@ringlet/test/appLockBuilders";
import { enterPin, listHeadings, renderUnlockedApp } from "@ringlet/test/appLockInteractions";
import { buildHabit } from "@ringlet/test/builders";
import { openSettings, pressButton, pressControl } from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

const NEW_PIN = "00741";

const getSwitch = () => screen.getByRole("switch", { name: /^Lock Ringlet/ });
const toggleLock = () => pressControl("switch", /^Lock Ringlet/);

async function openLockSettings() {
  await openSettings();
  await pressButton(/^App lock, /);
}

describe("with a device lock", () => {
  test.each([true, false])(
    "turning the lock on follows an unlock result of %s",
    async (isUserRecognized) => {
      const { services } = await renderApp();
      await openLockSettings();
      services.deviceAuthentication.isUserRecognized = isUserRecognized;

      await toggleLock();

      expect(getSwitch().props.accessibilityState.checked).toBe(isUserRecognized);
    },
  );

  test.each([true, false])(
    "turning the lock off follows an unlock result of %s",
    async (isUserRecognized) => {
      const secretStorage = await buildLockSecrets("device");
      const { services } = await renderApp({ services: { secretStorage } });
      await openLockSettings();
      services.deviceAuthentication.isUserRecognized = isUserRecognized;

      await toggleLock();

      expect(getSwitch().props.accessibilityState.checked).toBe(!isUserRecognized);
    },
  );

  test("turning the lock on removes item names from the widget", async () => {
    const { services } = await renderApp({ data: { items: [buildHabit({ name: "Stretch" })] } });
    await openLockSettings();
    expect(JSON.stringify(services.widgetBridge.snapshot)).toContain("Stretch");

    await toggleLock();

    expect(JSON.stringify(services.widgetBridge.snapshot)).not.toContain("Stretch");
  });

  test("a failed write is reported and leaves the lock off", async () => {
    const { services } = await renderApp();
    await openLockSettings();
    jest
      .spyOn(services.secretStorage, "setSecret")
      .mockRejectedValue(new Error("setSecret failed"));

    await toggleLock();

    expect(screen.getByRole("alert")).toHaveTextContent(/That didn’t work/);
    expect(getSwitch()).not.toBeChecked();
  });
});

describe("without a device lock", () => {
  beforeEach(async () => {
    const { services } = await renderApp();
    services.deviceAuthentication.isDeviceLockSet = false;
    await openLockSettings();
    await toggleLock();
  });

  test("a PIN entered twice turns the lock on", async () => {
    await enterPin(TEST_PIN);
    await enterPin(TEST_PIN);

    expect(getSwitch()).toBeChecked();
  });

  test("two different entries restart the setup", async () => {
    await enterPin(TEST_PIN);
    await enterPin(WRONG_PIN);

    expect(screen.getByRole("alert")).toHaveTextContent(/didn’t match/);
    expect(listHeadings()).toContain("Choose a PIN");
  });

  test("3 digits cannot be submitted", async () => {
    for (const digit of "123") await pressButton(digit);

    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });

  test("a ninth digit is ignored", async () => {
    for (const digit of "123456789") await pressButton(digit);

    expect(screen.getByLabelText("8 digits entered")).toBeOnTheScreen();
  });
});

describe("with a PIN", () => {
  async function openPinSettings() {
    const app = await renderUnlockedApp();
    await openLockSettings();
    return app;
  }

  test.each([
    ["correct", "Today", TEST_PIN],
    ["wrong", "Ringlet is locked", WRONG_PIN],
  ])(
    "after turning off with a %s PIN, the next launch shows %s",
    async (_description, expectedHeading, pin) => {
      const app = await openPinSettings();
      await toggleLock();

      await enterPin(pin);
      await app.restartApp();

      expect(listHeadings()).toContain(expectedHeading);
    },
  );

  test("a change needs the current PIN", async () => {
    await openPinSettings();
    await pressButton("Change PIN");

    await enterPin(WRONG_PIN);

    expect(listHeadings()).toContain("Enter your PIN");
  });

  test("a changed PIN unlocks the next launch", async () => {
    const app = await openPinSettings();
    await pressButton("Change PIN");
    for (const pin of [TEST_PIN, NEW_PIN, NEW_PIN]) await enterPin(pin);

    await app.restartApp();
    await enterPin(NEW_PIN);

    expect(listHeadings()).toContain("Today");
  });
});
