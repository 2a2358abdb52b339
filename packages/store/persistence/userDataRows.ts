import { milestoneSchema } from "@ringlet/domain/goals/milestoneSchema";
import { itemSchema } from "@ringlet/domain/items/itemSchema";
import { roomSchema } from "@ringlet/domain/rooms/roomSchema";
import { deviceStateSchema } from "@ringlet/domain/settings/deviceStateSchema";
import { settingsSchema } from "@ringlet/domain/settings/settingsSchema";
import { trackerSchema } from "@ringlet/domain/trackers/trackerSchema";
import { z } from "zod";
import type { UserData } from "../userData";
import type { Rows } from "./storageLayout";

/** The slices that are stored as one row each and validated on load. */
const singleRowSlicesSchema = z.object({
  deviceState: deviceStateSchema.prefault({}),
  items: z.record(z.string(), itemSchema).default({}),
  milestones: z.record(z.string(), milestoneSchema).default({}),
  rooms: z.record(z.string(), roomSchema).default({}),
  settings: settingsSchema.prefault({}),
  trackers: z.record(z.string(), trackerSchema).default({}),
});

const SINGLE_ROW_SLICE_NAMES = singleRowSlicesSchema.keyof().options;

/** The slices that are stored as one row per month. Validating these would dominate a load. */
const LOG_NAMES = [
  "checkIns",
  "completions",
  "fasts",
  "focusSessions",
  "trackerSteps",
  "wins",
] as const;

type Logs = Pick<UserData, (typeof LOG_NAMES)[number]>;

export function splitIntoRows(data: UserData): Rows {
  const rows: Rows = new Map();
  for (const sliceName of SINGLE_ROW_SLICE_NAMES) {
    rows.set(sliceName, data[sliceName]);
  }
  for (const logName of LOG_NAMES) {
    for (const [month, records] of Object.entries(data[logName])) {
      rows.set(`${logName}/${month}`, records);
    }
  }
  return rows;
}

/** Throws a `ZodError` when a single-row slice is invalid. */
export function joinRows(rows: Rows): UserData {
  const sliceEntries = SINGLE_ROW_SLICE_NAMES.map((sliceName) => [sliceName, rows.get(sliceName)]);
  const logEntries = LOG_NAMES.map((logName) => [logName, joinLogRows(rows, logName)]);
  return {
    ...singleRowSlicesSchema.parse(Object.fromEntries(sliceEntries)),
    ...(Object.fromEntries(logEntries) as Logs),
  };
}

function joinLogRows(rows: Rows, logName: string): Record<string, object> {
  const prefix = `${logName}/`;
  const log: Record<string, object> = {};
  rows.forEach((row, rowName) => {
    // Immer stops at a frozen object. Otherwise the first change would freeze the whole history.
    if (rowName.startsWith(prefix)) log[rowName.slice(prefix.length)] = Object.freeze(row);
  });
  return log;
}
