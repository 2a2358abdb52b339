import type { Milestone } from "@ringlet/domain/goals/milestoneSchema";
import { createRecordMapSlice } from "../records/createRecordMapSlice";

export const milestonesSlice = createRecordMapSlice<Milestone>("milestones");
