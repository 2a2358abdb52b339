import { buildLockSecrets, TEST_PIN, WRONG_PIN } from "@ringlet/test/appLockBuilders";
import { createTestServices, type TestServices } from "@ringlet/test/createTestServices";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { type AppLock, createAppLock } from "./createAppLock";

let services: TestServices;
let appLock: AppLock;

async function restartAppLock() {
  appLock = createAppLock(services);
  await appLock.loadConfig();
}

async function launchAppLock(method: "device" | "pin") {
  services = { ...createTestServices(), secretStorage: await buildLockSecrets(method) };
  await restartAppLock();
}

async function failAttempts(attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) await appLock.unlockWithPin(WRONG_PIN);
}

const shiftClock = (offsetMs: number) => vi.setSystemTime(Date.now() + offsetMs);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("a PIN lock", () => {
  beforeEach(() => launchAppLock("pin"));

  test("stores a salted hash of the PIN", async () => {
    const firstSecret = await services.secretStorage.getSecret("appLock");

    await appLock.setPin(TEST_PIN);

    expect(firstSecret).toContain('"pinHash":"$2b$08$');
    expect(await services.secretStorage.getSecret("appLock")).not.toBe(firstSecret);
  });

  test("is not opened by a device lock", async () => {
    expect(await appLock.unlockWithDevice("Unlock")).toBe("denied");
    expect(appLock.getState().status).toBe("locked");
  });

  test("stores even a correct attempt as failed before it compares the PIN", async () => {
    const setSecret = vi.spyOn(services.secretStorage, "setSecret");

    await appLock.unlockWithPin(TEST_PIN);

    const storedCounts = setSecret.mock.calls.map(
      ([, value]) => JSON.parse(value).failedAttemptCount,
    );
    expect(storedCounts).toEqual([1, 0]);
  });

  test.each([TEST_PIN, WRONG_PIN])(
    "gives no result for %s when the attempt is not stored",
    async (pin) => {
      vi.spyOn(services.secretStorage, "setSecret").mockRejectedValueOnce(
        new Error("setSecret failed"),
      );

      await expect(appLock.unlockWithPin(pin)).rejects.toThrow("setSecret failed");
      expect(appLock.getState().status).toBe("locked");
    },
  );

  test("counts attempts across a restart", async () => {
    await failAttempts(4);
    await restartAppLock();

    await failAttempts(1);

    expect(appLock.getState().lockoutSeconds).toBe(30);
  });

  test("counts each of several concurrent attempts", async () => {
    await Promise.all(Array.from({ length: 5 }, () => appLock.unlockWithPin(WRONG_PIN)));

    expect(appLock.getState().lockoutSeconds).toBe(30);
  });

  test("resets the count after a correct fifth attempt", async () => {
    await failAttempts(4);
    await appLock.unlockWithPin(TEST_PIN);

    await failAttempts(4);

    expect(appLock.getState().lockoutSeconds).toBe(0);
  });

  test.each(["", "{", "null", '{"method":"pin"}'])(
    "is not lifted by the malformed secret %j",
    async (secret) => {
      await services.secretStorage.setSecret("appLock", secret);
      await restartAppLock();

      await appLock.unlockWithDevice("Unlock");

      expect(appLock.getState().status).toBe("unknown");
    },
  );
});

describe("the lockout after 5 wrong attempts", () => {
  beforeEach(async () => {
    await launchAppLock("pin");
    await failAttempts(5);
  });

  test.each([
    [29_999, false],
    [30_000, true],
  ])("after %i ms, the result for the correct PIN is %s", async (elapsedMs, expected) => {
    vi.advanceTimersByTime(elapsedMs);

    expect(await appLock.unlockWithPin(TEST_PIN)).toBe(expected);
  });

  test("continues after a restart", async () => {
    vi.advanceTimersByTime(10_000);

    await restartAppLock();

    expect(appLock.getState().lockoutSeconds).toBe(20);
  });

  test("is not shortened by a clock set forwards in another app", () => {
    appLock.handleLifecycleChange("background");
    shiftClock(3_600_000);
    appLock.handleLifecycleChange("active");

    vi.advanceTimersByTime(1000);

    expect(appLock.getState().lockoutSeconds).toBe(29);
  });

  test("allows only one attempt after a clock set forwards and a restart", async () => {
    shiftClock(3_600_000);
    await restartAppLock();

    await failAttempts(1);

    expect(appLock.getState().lockoutSeconds).toBe(30);
  });

  test("ends within 30 s after a clock set backwards and a restart", async () => {
    shiftClock(-3_600_000);
    await restartAppLock();

    vi.advanceTimersByTime(30_000);

    expect(await appLock.unlockWithPin(TEST_PIN)).toBe(true);
  });
});

describe("an unlocked device lock", () => {
  beforeEach(async () => {
    await launchAppLock("device");
    await appLock.unlockWithDevice("Unlock");
  });

  test("does not count time in the inactive state", () => {
    appLock.handleLifecycleChange("inactive");
    shiftClock(61_000);
    appLock.handleLifecycleChange("active");

    expect(appLock.getState().status).toBe("unlocked");
  });

  test("does not count background time before a successful system prompt", async () => {
    appLock.handleLifecycleChange("background");
    shiftClock(61_000);
    await appLock.unlockWithDevice("Unlock");
    appLock.handleLifecycleChange("active");

    expect(appLock.getState().status).toBe("unlocked");
  });

  test("counts background time after a successful system prompt", async () => {
    appLock.handleLifecycleChange("background");
    await appLock.unlockWithDevice("Unlock");
    shiftClock(61_000);
    appLock.handleLifecycleChange("active");

    expect(appLock.getState().status).toBe("locked");
  });

  test("locks in the same update that returns to the foreground", () => {
    appLock.handleLifecycleChange("background");
    shiftClock(61_000);
    const statuses: string[] = [];
    appLock.subscribe(() => statuses.push(appLock.getState().status));

    appLock.handleLifecycleChange("active");

    expect(statuses).toEqual(["locked"]);
  });
});
