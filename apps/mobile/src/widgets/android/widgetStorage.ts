import {
  parseWidgetActions,
  removeWidgetActions,
  type WidgetAction,
} from "@ringlet/domain/widget/widgetAction";
import {
  type WidgetSnapshot,
  widgetSnapshotSchema,
} from "@ringlet/domain/widget/widgetSnapshotSchema";
import type { KeyValueStorage } from "@ringlet/platform/keyValueStorage";
import { z } from "zod";

/** Outside the database's `ringlet/` prefix, under which unreferenced keys are deleted. */
export const WIDGET_STATE_KEY = "widget/state";

export type WidgetState = { snapshot: WidgetSnapshot | null; queue: WidgetAction[] };

/** The fields fail separately, so a snapshot from an older version does not discard the queue. */
const widgetStateSchema = z.object({
  snapshot: widgetSnapshotSchema.nullable().catch(null),
  queue: z.array(z.unknown()).catch([]).transform(parseWidgetActions),
});

function parseState(json: string): WidgetState {
  try {
    return widgetStateSchema.parse(JSON.parse(json));
  } catch {
    return { snapshot: null, queue: [] };
  }
}

/** Each update is a read followed by a write, so calls must not overlap. */
export function createWidgetStorage(storage: KeyValueStorage) {
  async function readState(): Promise<WidgetState> {
    const [entry] = await storage.multiGet([WIDGET_STATE_KEY]);
    return parseState(entry?.[1] ?? "{}");
  }

  async function writeState(state: WidgetState): Promise<void> {
    await storage.multiSet([[WIDGET_STATE_KEY, JSON.stringify(state)]]);
  }

  /** Drops `action` if it is malformed, or if the current snapshot has no controls. */
  async function appendAction(action: unknown): Promise<void> {
    const { snapshot, queue } = await readState();
    if (!snapshot || snapshot.isLocked || snapshot.days.length === 0) return;
    await writeState({ snapshot, queue: parseWidgetActions([...queue, action]) });
  }

  async function replaceSnapshot(snapshot: WidgetSnapshot, savedActionIds: readonly string[]) {
    const { queue } = await readState();
    await writeState({ snapshot, queue: removeWidgetActions(queue, savedActionIds) });
  }

  return { readState, appendAction, replaceSnapshot };
}
