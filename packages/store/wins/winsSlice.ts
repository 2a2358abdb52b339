import type { Win } from "@ringlet/domain/wins/winSchema";
import { createMonthlyLogSlice } from "../records/createMonthlyLogSlice";

export const winsSlice = createMonthlyLogSlice<Win>("wins");

export const { saved: winsSaved, deleted: winsDeleted } = winsSlice.actions;
