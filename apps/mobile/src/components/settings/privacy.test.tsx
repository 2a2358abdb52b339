import { listHeadings, renderUnlockedApp } from "@ringlet/test/appLockInteractions";
import { buildHabit } from "@ringlet/test/builders";
import { createFakeReminders } from "@ringlet/test/createFakeReminders";
import { createFaultyStorage } from "@ringlet/test/createFaultyStorage";
import { openSettings, pressButton } from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

test("the privacy page says what is stored and what can leave the phone", async () => {
  await renderApp();
  await openSettings();

  await pressButton(/^Privacy, /);

  expect(listHeadings()).toEqual(
    expect.arrayContaining(["Stored on this phone", "Leaves only when you choose"]),
  );
});

describe("Delete all data", () => {
  async function openConfirmation() {
    const storage = await createFaultyStorage({ items: [buildHabit({ reminderTime: "18:00" })] });
    const reminders = createFakeReminders({ permissionStatus: "granted" });
    const app = await renderUnlockedApp({ reminders, storage });
    await openSettings();
    await pressButton("Delete all data");
    return { ...app, storage };
  }

  test("says that cloud backups stay", async () => {
    await openConfirmation();

    expect(screen.getByText(/Cloud backups .* stay until you delete them/)).toBeOnTheScreen();
  });

  test("writes nothing when it is cancelled", async () => {
    const { storage } = await openConfirmation();

    await pressButton("Cancel");

    expect(storage.mutatedKeys).toEqual([]);
  });

  test("cancels scheduled reminders", async () => {
    const { reminders } = (await openConfirmation()).services;
    expect(reminders.pendingTriggers.size).toBeGreaterThan(0);

    await pressButton("Delete for good");

    expect(reminders.pendingTriggers.size).toBe(0);
  });

  test("turns the lock off", async () => {
    const app = await openConfirmation();

    await pressButton("Delete for good");
    await app.suspendApp(61_000);

    expect(listHeadings()).toEqual(["Welcome to Ringlet"]);
  });

  test("reports a failed write and leaves the lock on", async () => {
    const { storage } = await openConfirmation();
    storage.faults.mutationLimit = 0;

    await pressButton("Delete for good");

    expect(screen.getByText("Your data couldn’t be deleted")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "App lock, On, with a PIN" })).toBeOnTheScreen();
  });

  test("offers a retry when a secret could not be deleted", async () => {
    const { secretStorage } = (await openConfirmation()).services;
    jest
      .spyOn(secretStorage, "deleteSecret")
      .mockRejectedValueOnce(new Error("deleteSecret failed"));
    await pressButton("Delete for good");

    await pressButton("Try again");
    await pressButton("Delete for good");

    expect(await secretStorage.getSecret("appLock")).toBeNull();
  });
});
