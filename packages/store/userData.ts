import { combineReducers, createAction, type Reducer } from "@reduxjs/toolkit";
import { checkInsSlice } from "./checkIns/checkInsSlice";
import { completionsSlice } from "./completions/completionsSlice";
import { fastsSlice } from "./fasting/fastsSlice";
import { focusSessionsSlice } from "./focus/focusSessionsSlice";
import { milestonesSlice } from "./goals/milestonesSlice";
import { itemsSlice } from "./items/itemsSlice";
import { roomsSlice } from "./rooms/roomsSlice";
import { deviceStateSlice } from "./settings/deviceStateSlice";
import { settingsSlice } from "./settings/settingsSlice";
import { trackerStepsSlice } from "./trackers/trackerStepsSlice";
import { trackersSlice } from "./trackers/trackersSlice";
import { winsSlice } from "./wins/winsSlice";

const combinedReducer = combineReducers({
  checkIns: checkInsSlice.reducer,
  completions: completionsSlice.reducer,
  deviceState: deviceStateSlice.reducer,
  fasts: fastsSlice.reducer,
  focusSessions: focusSessionsSlice.reducer,
  items: itemsSlice.reducer,
  milestones: milestonesSlice.reducer,
  rooms: roomsSlice.reducer,
  settings: settingsSlice.reducer,
  trackers: trackersSlice.reducer,
  trackerSteps: trackerStepsSlice.reducer,
  wins: winsSlice.reducer,
});

/** Everything that is stored. `persistence/userDataRows.ts` maps each slice to storage rows. */
export type UserData = ReturnType<typeof combinedReducer>;

export const userDataReplaced = createAction<UserData>("userData/replaced");

export const userDataReducer: Reducer<UserData> = (state, action) =>
  userDataReplaced.match(action) ? action.payload : combinedReducer(state, action);

export const EMPTY_USER_DATA = combinedReducer(undefined, { type: "userData/initialized" });
