import type { CheckIn } from "@ringlet/domain/checkIns/checkInSchema";
import { createMonthlyLogSlice } from "../records/createMonthlyLogSlice";

export const checkInsSlice = createMonthlyLogSlice<CheckIn>("checkIns");

export const { saved: checkInsSaved, deleted: checkInsDeleted } = checkInsSlice.actions;
