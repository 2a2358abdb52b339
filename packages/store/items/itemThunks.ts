import { toDateTime } from "@ringlet/domain/dates/localDate";
import { type ItemInput, itemSchema } from "@ringlet/domain/items/itemSchema";
import type { Services } from "@ringlet/platform/services";
import type { AppThunk } from "../storeTypes";
import { refreshToday } from "../today/todayThunks";
import { selectItem } from "./itemSelectors";
import { itemsSaved } from "./itemsSlice";

/** Returns the `id` and `createdAt` of a new item. */
export function createItemIdentity({ clock, createId }: Services) {
  return { id: createId(), createdAt: toDateTime(clock.getTimestamp()) };
}

/** Throws a `ZodError` and saves nothing if an item is invalid, since it would fail the next load. */
export function saveItems(items: ItemInput[]): AppThunk {
  return (dispatch) => {
    dispatch(itemsSaved(items.map((item) => itemSchema.parse(item))));
  };
}

export function archiveItem(itemId: string): AppThunk {
  return (dispatch, getState) => {
    const item = selectItem(getState(), itemId);
    if (item) dispatch(saveItems([{ ...item, archived: true }]));
  };
}

export function restoreItem(itemId: string): AppThunk {
  return (dispatch, getState) => {
    const item = selectItem(getState(), itemId);
    if (item?.kind === "habit") {
      const scheduleStartDate = dispatch(refreshToday());
      dispatch(saveItems([{ ...item, archived: false, scheduleStartDate }]));
    } else if (item) {
      dispatch(saveItems([{ ...item, archived: false }]));
    }
  };
}
