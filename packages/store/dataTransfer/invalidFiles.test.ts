import { MAX_AMOUNT } from "@ringlet/domain/trackers/trackerSchema";
import {
  buildExportBytes,
  decodeJson,
  encodeJson,
  MINIMAL_DATA,
  openFileBytes,
} from "@ringlet/test/exportFiles";
import { describe, expect, test, vi } from "vitest";
import { MAX_FILE_SIZE_BYTES } from "./fileFormat";
import { readPickedFile } from "./openImportFile";

const [habit] = MINIMAL_DATA.habits;
const [completion] = MINIMAL_DATA.completions;
const [checkIn] = MINIMAL_DATA.checkIns;
const [session] = MINIMAL_DATA.focusSessions;
const [tracker] = MINIMAL_DATA.trackers;
const [step] = MINIMAL_DATA.trackerSteps;
const [fast] = MINIMAL_DATA.fasts;
const [win] = MINIMAL_DATA.wins;
const runningSession = { ...session, state: "running", endAt: null };

test.each([
  ["an empty file", Buffer.alloc(0), "empty"],
  ["a file of whitespace", Buffer.from(" \r\n"), "empty"],
  ["a JPEG photo", Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10]), "notText"],
  ["a Latin-1 export", Buffer.from(buildExportBytes().toString(), "latin1"), "notText"],
  ["a truncated export", buildExportBytes().subarray(0, 200), "malformedJson"],
  ["another app's JSON", encodeJson({ habits: [] }), "unknownFormat"],
  ["JSON that is not an object", encodeJson(null), "unknownFormat"],
  ["a newer schema", encodeJson({ format: "ringlet", schemaVersion: 2 }), "newerVersion"],
  ["a newer encryption", encodeJson({ format: "ringlet-encrypted", version: 2 }), "newerVersion"],
])("%s is rejected", async (_description, bytes, issue) => {
  await expect(openFileBytes(bytes)).rejects.toMatchObject({ issue });
});

describe("a picked file over the size limit", () => {
  function buildOversizedFile() {
    return { sizeBytes: MAX_FILE_SIZE_BYTES + 1, readBytes: vi.fn(), deleteCopy: vi.fn() };
  }

  test("is rejected before it is read", async () => {
    const file = buildOversizedFile();

    await expect(readPickedFile(file)).rejects.toMatchObject({ issue: "tooLarge" });

    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test("has its copy deleted", async () => {
    const file = buildOversizedFile();

    await Promise.allSettled([readPickedFile(file)]);

    expect(file.deleteCopy).toHaveBeenCalledOnce();
  });
});

test("a file without data is rejected, and not read as empty", async () => {
  const bytes = encodeJson({ ...decodeJson(buildExportBytes()), data: undefined });

  await expect(openFileBytes(bytes)).rejects.toMatchObject({ fieldPath: "data", issue: "missing" });
});

test.each([
  ["completions[0].itemId", "unknownReference", { completions: [{ ...completion, itemId: "x" }] }],
  [
    "completions[0].itemId",
    "unknownReference",
    { completions: [{ ...completion, itemId: "goal-1" }] },
  ],
  ["milestones[0].goalId", "unknownReference", { goals: [] }],
  ["roomTasks[0].roomId", "unknownReference", { rooms: [] }],
  ["trackerSteps[0].trackerId", "unknownReference", { trackers: [] }],
  ["wins[1].id", "duplicate", { wins: [win, { ...win, date: "2026-01-01" }] }],
  ["goals[0].id", "duplicate", { habits: [habit, { ...habit, id: "goal-1" }] }],
  ["checkIns[1].date", "duplicate", { checkIns: [checkIn, { ...checkIn, id: "other" }] }],
  ["completions[1].date", "duplicate", { completions: [completion, completion] }],
  ["wins[0].date", "invalid", { wins: [{ ...win, date: "2027-02-30" }] }],
  ["wins[0].id", "invalid", { wins: [{ ...win, id: "__proto__" }] }],
  ["wins", "invalid", { wins: {} }],
  ["habits[0].perDay", "invalid", { habits: [{ ...habit, perDay: 21 }] }],
  ["habits[0].kind", "invalid", { habits: [{ ...habit, kind: "goal" }] }],
  ["habits[0].name", "missing", { habits: [{ ...habit, name: undefined }] }],
  ["trackers[0].current", "invalid", { trackers: [{ ...tracker, current: 12.345 }] }],
  ["settings.look", "invalid", { settings: { look: "neon" } }],
  ["focusSessions[0].endAt", "invalid", { focusSessions: [{ ...session, endAt: null }] }],
  ["focusSessions[0].endAt", "invalid", { focusSessions: [{ ...session, pausedMs: 1e9 }] }],
  [
    "focusSessions[1].state",
    "overlapping",
    { focusSessions: [runningSession, { ...runningSession, id: "other" }] },
  ],
  [
    "trackers[0]",
    "negativeTotal",
    { trackers: [{ ...tracker, current: undefined }], trackerSteps: [{ ...step, delta: -1 }] },
  ],
  [
    "trackers[0]",
    "totalTooLarge",
    {
      trackers: [{ ...tracker, current: undefined }],
      trackerSteps: [step, { ...step, id: "other", delta: MAX_AMOUNT }],
    },
  ],
  ["fasts[0].endAt", "endNotAfterStart", { fasts: [{ ...fast, endAt: "2027-10-03T09:00:00Z" }] }],
  ["fasts[0].endAt", "tooLong", { fasts: [{ ...fast, endAt: "2027-10-11T10:00:00Z" }] }],
  ["fasts[1]", "overlapping", { fasts: [fast, { ...fast, id: "other" }] }],
])("data.%s is rejected as %s (case %#)", async (path, issue, overrides) => {
  const result = openFileBytes(buildExportBytes(overrides));

  await expect(result).rejects.toMatchObject({ fieldPath: `data.${path}`, issue });
});
