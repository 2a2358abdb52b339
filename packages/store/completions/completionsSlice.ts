import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import {
  type CompletionLog,
  removeItemCompletions,
  setCompletion,
} from "@ringlet/domain/completions/completionLog";
import type { Completion } from "@ringlet/domain/completions/completionSchema";
import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { itemsDeleted } from "../items/itemsSlice";

type CompletionChange = { itemId: string; date: LocalDate; completion: Completion | null };

const initialState: CompletionLog = {};

// The reducers read the original state, because reading the draft creates a proxy for each month.
export const completionsSlice = createSlice({
  name: "completions",
  initialState,
  reducers: {
    completionChanged(draft, { payload }: PayloadAction<CompletionChange>) {
      // Immer stops at a frozen object. Otherwise it would freeze every entry of the month.
      return Object.freeze(
        setCompletion(original(draft), payload.itemId, payload.date, payload.completion),
      );
    },
  },
  extraReducers: (builder) => {
    builder.addCase(itemsDeleted, (draft, { payload: itemIds }) =>
      itemIds.reduce(removeItemCompletions, original(draft)),
    );
  },
});

export const { completionChanged } = completionsSlice.actions;
