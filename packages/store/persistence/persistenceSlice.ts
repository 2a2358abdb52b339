import { createSlice } from "@reduxjs/toolkit";

export const persistenceSlice = createSlice({
  name: "persistence",
  initialState: { hasWriteFailed: false },
  reducers: {
    writeSucceeded(state) {
      state.hasWriteFailed = false;
    },
    writeFailed(state) {
      state.hasWriteFailed = true;
    },
  },
  selectors: { selectHasWriteFailed: (state) => state.hasWriteFailed },
});

export const { writeSucceeded, writeFailed } = persistenceSlice.actions;
export const { selectHasWriteFailed } = persistenceSlice.selectors;
