import { MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { listAllRecords } from "@ringlet/domain/records/monthlyLog";
import {
  buildExportBytes,
  decodeJson,
  MINIMAL_DATA,
  openFileBytes,
} from "@ringlet/test/exportFiles";
import { describe, expect, test } from "vitest";

const [habit] = MINIMAL_DATA.habits;
const [goal] = MINIMAL_DATA.goals;
const [doneMilestone] = MINIMAL_DATA.milestones;
const [session] = MINIMAL_DATA.focusSessions;
const [tracker] = MINIMAL_DATA.trackers;

const openExport = (overrides = {}) => openFileBytes(buildExportBytes(overrides));
const indentedJson = JSON.stringify(decodeJson(buildExportBytes()), null, 4);

test.each([
  ["a byte-order mark", `\ufeff${buildExportBytes()}`],
  ["CRLF", indentedJson.replaceAll("\n", "\r\n")],
  ["indentation", indentedJson],
])("a file saved with %s has the same result", async (_description, text) => {
  expect(await openFileBytes(Buffer.from(text))).toEqual(await openExport());
});

test("a missing array is empty", async () => {
  expect((await openExport({ wins: undefined })).data.wins).toEqual({});
});

test("a finished session without plannedDurationMs keeps its whole length", async () => {
  const { data } = await openExport();

  expect(listAllRecords(data.focusSessions)).toMatchObject([
    { plannedDurationMs: 120 * MINUTE_MS },
  ]);
});

test("a paused session without pausedAt is paused at the time of the export", async () => {
  const { data, exportedAt } = await openExport({
    focusSessions: [{ ...session, state: "paused", endAt: null }],
  });

  expect(listAllRecords(data.focusSessions)).toMatchObject([{ pausedAt: exportedAt }]);
});

test.each([
  [12.5, [12.5]],
  [40.1, [12.5, 27.6]],
  [0, [12.5, -12.5]],
  [12.5 + 0.1 + 0.2, [12.5, 0.3]],
  [0.3 - 0.1 - 0.2, [12.5, -12.5]],
])("a tracker with current %d has the steps %j", async (current, expectedDeltas) => {
  const { data } = await openExport({ trackers: [{ ...tracker, current }] });

  expect(listAllRecords(data.trackerSteps).map(({ delta }) => delta)).toEqual(expectedDeltas);
});

test("a goal whose milestones are all done is done", async () => {
  const { data } = await openExport({ milestones: [doneMilestone] });

  expect(data.items["goal-1"]).toMatchObject({ doneAt: doneMilestone?.doneAt });
});

test("a goal can name a supporting habit that was deleted", async () => {
  const { data } = await openExport({ goals: [{ ...goal, supportingHabitIds: ["deleted"] }] });

  expect(data.items["goal-1"]).toMatchObject({ supportingHabitIds: ["deleted"] });
});

test("tipsDismissed can hold a string that is not an id", async () => {
  const { data } = await openExport({ settings: { tipsDismissed: ["home.goals"] } });

  expect(data.settings.tipsDismissed).toEqual(["home.goals"]);
});

describe("omittedPaths", () => {
  test("excludes derived fields and device-bound settings", async () => {
    expect((await openExport()).omittedPaths).toEqual([]);
  });

  test.each([
    ["habits.color", { habits: [{ ...habit, color: "red" }] }],
    ["journal", { journal: [] }],
    ["settings.language", { settings: { language: "de" } }],
    ["settings.reminders", { settings: { reminders: ["20:00"] } }],
    ["settings.reminders.checkIn", { settings: { reminders: { checkIn: true } } }],
    ["goals.doneAt", { goals: [{ ...goal, doneAt: "2027-10-01T10:00:00Z" }] }],
  ])("reports %s", async (expectedPath, overrides) => {
    expect((await openExport(overrides)).omittedPaths).toEqual([expectedPath]);
  });
});
