import { createMemoryStorage } from "@ringlet/dev/fakes/createMemoryStorage";
import { createSeededStorage } from "@ringlet/dev/fakes/createSeededStorage";
import { deviceStateSchema } from "@ringlet/domain/settings/deviceStateSchema";
import {
  buildChore,
  buildCompletions,
  buildHabit,
  buildUserData,
  type UserDataOverrides,
} from "@ringlet/test/builders";
import { createFakeReminders } from "@ringlet/test/createFakeReminders";
import { DEFAULT_NOW, TODAY } from "@ringlet/test/launchOptions";
import { buildReminderSettings, listOccurrences } from "@ringlet/test/reminderBuilders";
import { buildIncrementAction, buildMoodAction } from "@ringlet/test/widgetBuilders";
import { expect, test, vi } from "vitest";
import { reconcileRemindersFromStorage } from "./reconcileReminders";

const TOMORROW = "2027-10-15";
const clock = { getTimestamp: () => Date.parse(DEFAULT_NOW) };
const habit = buildHabit({ reminderTime: "18:00" });
const twiceDailyHabit = { ...habit, perDay: 2, target: 14 };

function createServices(data: UserDataOverrides) {
  const storage = createSeededStorage(buildUserData(data));
  return { clock, reminders: createFakeReminders(), storage };
}

async function listReconciledOccurrences(data: UserDataOverrides, widgetQueue: unknown[]) {
  const services = createServices(data);
  await reconcileRemindersFromStorage(widgetQueue, services);
  return listOccurrences(services.reminders.pendingTriggers.values(), TOMORROW);
}

test("a habit that is finished on the widget has no reminder today", async () => {
  const occurrences = await listReconciledOccurrences({ items: [habit] }, [buildIncrementAction()]);

  expect(occurrences).toEqual([`${TOMORROW} 18:00`]);
});

test("a habit that is partly done on the widget keeps its reminder", async () => {
  const data = { items: [twiceDailyHabit] };

  const occurrences = await listReconciledOccurrences(data, [buildIncrementAction()]);

  expect(occurrences).toContain(`${TODAY} 18:00`);
});

test("a daily chore that is finished on the widget has no reminder today", async () => {
  const chore = buildChore({ everyN: 1, unit: "day", reminder: true });
  const settings = { reminders: buildReminderSettings({ recurringItemsTime: "18:00" }) };
  const action = buildIncrementAction({ itemId: chore.id });

  const occurrences = await listReconciledOccurrences({ items: [chore], settings }, [action]);

  expect(occurrences).toEqual([`${TOMORROW} 18:00`]);
});

test("a check-in on the widget has no reminder today", async () => {
  const settings = { reminders: buildReminderSettings({ checkInTime: "20:00" }) };

  const occurrences = await listReconciledOccurrences({ settings }, [buildMoodAction(4)]);

  expect(occurrences).toEqual([`${TOMORROW} 20:00`]);
});

test("a queued action that the stored data includes is not counted twice", async () => {
  const action = buildIncrementAction();
  const data = {
    items: [twiceDailyHabit],
    completions: buildCompletions({ [habit.id]: { [TODAY]: 1 } }),
    deviceState: deviceStateSchema.parse({ appliedWidgetActionIds: [action.id] }),
  };

  expect(await listReconciledOccurrences(data, [action])).toContain(`${TODAY} 18:00`);
});

test("an action for a deleted item does not affect the next action", async () => {
  const queue = [
    buildIncrementAction({ id: "action-0", itemId: "deleted" }),
    buildIncrementAction(),
  ];

  expect(await listReconciledOccurrences({ items: [habit] }, queue)).toEqual([`${TOMORROW} 18:00`]);
});

test("the storage is not written", async () => {
  const services = createServices({ items: [habit] });
  const writeSpy = vi.spyOn(services.storage, "multiSet");

  await reconcileRemindersFromStorage([buildIncrementAction()], services);

  expect(writeSpy).not.toHaveBeenCalled();
});

test("stored data that cannot be loaded cancels no reminder", async () => {
  const services = createServices({ items: [habit] });
  await reconcileRemindersFromStorage([], services);

  const result = reconcileRemindersFromStorage([], { ...services, storage: createMemoryStorage() });

  await expect(result).rejects.toThrow("has no value");
  expect(services.reminders.pendingTriggers.size).toBe(1);
});
