import { createSlice, type PayloadAction, prepareAutoBatched } from "@reduxjs/toolkit";
import type { LocalDate } from "@ringlet/domain/dates/localDate";

export type TodayState = {
  /** Set from the clock before `openStore` resolves. */
  date: LocalDate;
  /** Items that keep their position on Today after they are done, until the user leaves Today. */
  pinnedItemIds: string[];
};

const initialState: TodayState = { date: "1970-01-01", pinnedItemIds: [] };

export const todaySlice = createSlice({
  name: "today",
  initialState,
  reducers: {
    dateChanged: (_state, { payload: date }: PayloadAction<LocalDate>) => ({
      date,
      pinnedItemIds: [],
    }),
    // Batched, so that subscribers run once for this action and the completion that follows it.
    itemPinned: {
      prepare: prepareAutoBatched<string>(),
      reducer(state, { payload: itemId }: PayloadAction<string>) {
        if (!state.pinnedItemIds.includes(itemId)) state.pinnedItemIds.push(itemId);
      },
    },
    itemsUnpinned(state) {
      if (state.pinnedItemIds.length > 0) state.pinnedItemIds = [];
    },
  },
  selectors: {
    selectToday: (state) => state.date,
    selectPinnedItemIds: (state) => state.pinnedItemIds,
  },
});

export const { dateChanged, itemPinned, itemsUnpinned } = todaySlice.actions;
export const { selectToday, selectPinnedItemIds } = todaySlice.selectors;
