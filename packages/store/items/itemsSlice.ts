import type { Item } from "@ringlet/domain/items/itemSchema";
import { createRecordMapSlice } from "../records/createRecordMapSlice";

export const itemsSlice = createRecordMapSlice<Item>("items");

/** Other slices handle `itemsDeleted` too, so dependent records go in the same write. */
export const { saved: itemsSaved, deleted: itemsDeleted } = itemsSlice.actions;
