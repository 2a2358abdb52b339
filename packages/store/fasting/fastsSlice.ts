import type { Fast } from "@ringlet/domain/fasting/fastSchema";
import { createMonthlyLogSlice } from "../records/createMonthlyLogSlice";

export const fastsSlice = createMonthlyLogSlice<Fast>("fasts");

export const { saved: fastsSaved, deleted: fastsDeleted } = fastsSlice.actions;
