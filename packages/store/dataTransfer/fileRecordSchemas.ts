import { checkInSchema } from "@ringlet/domain/checkIns/checkInSchema";
import { completionSchema } from "@ringlet/domain/completions/completionSchema";
import { type LocalDate, toLocalDate } from "@ringlet/domain/dates/localDate";
import { fastSchema } from "@ringlet/domain/fasting/fastSchema";
import { goalSchema } from "@ringlet/domain/goals/goalSchema";
import { milestoneSchema } from "@ringlet/domain/goals/milestoneSchema";
import { habitSchema } from "@ringlet/domain/habits/habitSchema";
import { dateTimeSchema, idSchema, localDateSchema } from "@ringlet/domain/records/fieldSchemas";
import { choreSchema } from "@ringlet/domain/recurringItems/choreSchema";
import { personSchema } from "@ringlet/domain/recurringItems/personSchema";
import { roomSchema } from "@ringlet/domain/rooms/roomSchema";
import { roomTaskSchema } from "@ringlet/domain/rooms/roomTaskSchema";
import { trackerSchema, trackerStepSchema } from "@ringlet/domain/trackers/trackerSchema";
import { winSchema } from "@ringlet/domain/wins/winSchema";
import { z } from "zod";
import { createFileSessionSchema } from "./fileSessionSchema";

const lastDoneAtSchema = dateTimeSchema.nullable().default(null);

/** A sum of deltas can have floating-point error, as in 0.30000000000000004. */
const trackerTotalSchema = z
  .number()
  .transform((total) => Number(total.toFixed(5)))
  .pipe(trackerStepSchema.shape.delta.min(0));

/** The schema of each array's elements: the stored record's, with more fields optional. */
export function createFileRecordSchemas(exportedAt: string) {
  return {
    habits: habitSchema.extend({ kind: habitSchema.shape.kind.default("habit") }),
    goals: goalSchema.extend({ kind: goalSchema.shape.kind.default("goal") }),
    milestones: milestoneSchema,
    rooms: roomSchema,
    roomTasks: roomTaskSchema
      .extend({ kind: roomTaskSchema.shape.kind.default("roomTask"), lastDoneAt: lastDoneAtSchema })
      .transform(({ lastDoneAt, ...task }) => applyLastDoneAt(task, lastDoneAt)),
    chores: choreSchema
      .extend({ kind: choreSchema.shape.kind.default("chore"), lastDoneAt: lastDoneAtSchema })
      .transform(({ lastDoneAt, ...chore }) => applyLastDoneAt(chore, lastDoneAt)),
    people: personSchema
      .extend({ kind: personSchema.shape.kind.default("person"), lastContactAt: lastDoneAtSchema })
      .transform(({ lastContactAt, ...person }) => applyLastDoneAt(person, lastContactAt)),
    completions: completionSchema.extend({ itemId: idSchema, date: localDateSchema }),
    focusSessions: createFileSessionSchema(exportedAt),
    wins: winSchema,
    trackers: trackerSchema.extend({ current: trackerTotalSchema.optional() }),
    trackerSteps: trackerStepSchema
      .partial({ date: true })
      .transform((step) => ({ ...step, date: step.date ?? toLocalDate(step.at) })),
    checkIns: checkInSchema,
    fasts: fastSchema
      .partial({ date: true })
      .transform((fast) => ({ ...fast, date: fast.date ?? toLocalDate(fast.startAt) })),
  };
}

type FileRecordSchemas = ReturnType<typeof createFileRecordSchemas>;

/** The arrays in an export file's `data`. */
export type FileRecords = { [Name in keyof FileRecordSchemas]: z.infer<FileRecordSchemas[Name]>[] };

/** Sets `initialDoneDate` to the date of `lastDoneAt`, unless it is already later. */
function applyLastDoneAt<T extends { initialDoneDate: LocalDate | null }>(
  item: T,
  lastDoneAt: string | null,
): T {
  if (lastDoneAt === null) return item;
  const lastDoneDate = toLocalDate(lastDoneAt);
  if (item.initialDoneDate !== null && item.initialDoneDate > lastDoneDate) return item;
  return { ...item, initialDoneDate: lastDoneDate };
}
