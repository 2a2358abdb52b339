import { z } from "zod";
import { checkInSchema } from "../checkIns/checkInSchema";
import { idSchema, localDateSchema } from "../records/fieldSchemas";

const baseActionSchema = z.object({
  id: idSchema,
  /** The local date of the press. */
  date: localDateSchema,
});

const widgetActionSchema = z.discriminatedUnion("type", [
  baseActionSchema.extend({ type: z.literal("incrementCompletion"), itemId: idSchema }),
  baseActionSchema.extend({ type: z.literal("setMood"), mood: checkInSchema.shape.mood }),
]);
export type WidgetAction = z.infer<typeof widgetActionSchema>;

/** Returns the valid entries of `queue` in order, and only the first of those that share an id. */
export function parseWidgetActions(queue: readonly unknown[]): WidgetAction[] {
  const actionsById = new Map<string, WidgetAction>();
  for (const entry of queue) {
    const action = widgetActionSchema.safeParse(entry).data;
    if (action && !actionsById.has(action.id)) actionsById.set(action.id, action);
  }
  return [...actionsById.values()];
}

/** Returns the valid entries of `queue` whose id is not in `actionIds`. */
export function removeWidgetActions(
  queue: readonly unknown[],
  actionIds: readonly string[],
): WidgetAction[] {
  const removedIds = new Set(actionIds);
  return parseWidgetActions(queue).filter(({ id }) => !removedIds.has(id));
}
