import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import { createMonthlyLogSlice } from "../records/createMonthlyLogSlice";

export const focusSessionsSlice = createMonthlyLogSlice<FocusSession>("focusSessions");

export const { saved: focusSessionsSaved, deleted: focusSessionsDeleted } =
  focusSessionsSlice.actions;
