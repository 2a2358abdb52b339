import { z } from "zod";
import { type Goal, goalSchema } from "../goals/goalSchema";
import { habitSchema } from "../habits/habitSchema";
import { type Chore, choreSchema } from "../recurringItems/choreSchema";
import { type Person, personSchema } from "../recurringItems/personSchema";
import { type RoomTask, roomTaskSchema } from "../rooms/roomTaskSchema";

export const itemSchema = z.discriminatedUnion("kind", [
  habitSchema,
  goalSchema,
  roomTaskSchema,
  choreSchema,
  personSchema,
]);
export type Item = z.infer<typeof itemSchema>;

/** An item in which fields that have a default can be omitted. */
export type ItemInput = z.input<typeof itemSchema>;

/** An item that records Completions. */
export type CompletableItem = Exclude<Item, Goal>;

/** An item that is due a fixed interval after it was last done. */
export type IntervalItem = RoomTask | Chore | Person;

export function getItemName(item: Item): string {
  if (item.kind === "habit") return item.name;
  return item.kind === "person" ? item.nickname : item.title;
}

/** Returns the count that completes one day of `item`. */
export function getRequiredCount(item: CompletableItem): number {
  return item.kind === "habit" ? item.perDay : 1;
}

/** Archived items and disabled room tasks are inactive: they keep their history and are never due. */
export function isItemActive(item: Item): boolean {
  return !item.archived && (item.kind !== "roomTask" || item.enabled);
}
