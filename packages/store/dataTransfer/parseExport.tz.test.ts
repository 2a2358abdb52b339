import { toDateTime, toTimestamp } from "@ringlet/domain/dates/localDate";
import { buildExportBytes, MINIMAL_DATA, openFileBytes } from "@ringlet/test/exportFiles";
import { describe, expect, test } from "vitest";

const date = "2027-09-30";

describe.each(["00:30", "23:30"])("a datetime at %s local time", (time) => {
  const dateTime = toDateTime(toTimestamp(date, time));

  test.each([
    ["roomTasks", "task-1", { lastDoneAt: dateTime }],
    ["chores", "chore-1", { lastDoneAt: dateTime }],
    ["people", "person-1", { lastContactAt: dateTime }],
  ] as const)("is the initialDoneDate of %s", async (name, itemId, fields) => {
    const bytes = buildExportBytes({ [name]: [{ ...MINIMAL_DATA[name][0], ...fields }] });

    const { data } = await openFileBytes(bytes);

    expect(data.items[itemId]).toMatchObject({ initialDoneDate: date });
  });

  test.each([
    ["focusSessions", "session-1", { startAt: dateTime }],
    ["trackerSteps", "step-1", { at: dateTime }],
    ["fasts", "fast-1", { startAt: dateTime, endAt: null }],
  ] as const)("is the default date of %s", async (name, recordId, fields) => {
    const bytes = buildExportBytes({ [name]: [{ ...MINIMAL_DATA[name][0], ...fields }] });

    const { data } = await openFileBytes(bytes);

    expect(data[name]["2027-09"]?.[recordId]?.date).toBe(date);
  });
});

test("a date in the file does not follow the time zone", async () => {
  const step = { ...MINIMAL_DATA.trackerSteps[0], at: "2027-10-01T05:00:00Z", date };

  const { data } = await openFileBytes(buildExportBytes({ trackerSteps: [step] }));

  expect(data.trackerSteps["2027-09"]?.["step-1"]?.date).toBe(date);
});
