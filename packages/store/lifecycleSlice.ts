import { createSlice } from "@reduxjs/toolkit";
import { lifecycleChanged } from "./lifecycleActions";

export const lifecycleSlice = createSlice({
  name: "lifecycle",
  initialState: { isForeground: true },
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(lifecycleChanged, (state, { payload: lifecycleState }) => {
      state.isForeground = lifecycleState === "active";
    });
  },
  selectors: { selectIsForeground: (state) => state.isForeground },
});

export const { selectIsForeground } = lifecycleSlice.selectors;
