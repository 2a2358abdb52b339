import { combineReducers, createAction, type Reducer } from "@reduxjs/toolkit";
import { completionsSlice } from "./completions/completionsSlice";
import { milestonesSlice } from "./goals/milestonesSlice";
import { itemsSlice } from "./items/itemsSlice";
import { roomsSlice } from "./rooms/roomsSlice";
import { settingsSlice } from "./settings/settingsSlice";

const combinedReducer = combineReducers({
  completions: completionsSlice.reducer,
  items: itemsSlice.reducer,
  milestones: milestonesSlice.reducer,
  rooms: roomsSlice.reducer,
  settings: settingsSlice.reducer,
});

/** Everything that is stored. `persistence/userDataRows.ts` maps each slice to storage rows. */
export type UserData = ReturnType<typeof combinedReducer>;

export const userDataReplaced = createAction<UserData>("userData/replaced");

export const userDataReducer: Reducer<UserData> = (state, action) =>
  userDataReplaced.match(action) ? action.payload : combinedReducer(state, action);

export const EMPTY_USER_DATA = combinedReducer(undefined, { type: "userData/initialized" });
