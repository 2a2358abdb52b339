import { EMPTY_USER_DATA, type UserData } from "@ringlet/store/userData";
import { z } from "zod";
import { generateCheckIns } from "./generateCheckIns";
import { generateCompletions } from "./generateCompletions";
import { generateFasts } from "./generateFasts";
import { generateFocusSessions } from "./generateFocusSessions";
import { generateGoals } from "./generateGoals";
import { generateItems } from "./generateItems";
import { generateTrackers } from "./generateTrackers";
import { generateWins } from "./generateWins";
import { createScenarioContext, type ScenarioOptions } from "./scenarioContext";

export const scenarioNameSchema = z.enum(["empty", "sample", "ten-years"]);

export const SCENARIO_DAY_COUNTS = { sample: 150, "ten-years": 3653 };
const DEFAULT_SEED = 1;

const ONBOARDED_USER_DATA: UserData = {
  ...EMPTY_USER_DATA,
  settings: { ...EMPTY_USER_DATA.settings, onboarded: true },
};

/** Each generator receives the data so far, and returns the slices that it replaces. */
const GENERATORS = [
  generateItems,
  generateCompletions,
  generateGoals,
  generateFocusSessions,
  generateWins,
  generateTrackers,
  generateCheckIns,
  generateFasts,
];

export function generateUserData(options: ScenarioOptions): UserData {
  const context = createScenarioContext(options);
  const data = { ...ONBOARDED_USER_DATA };
  for (const generateSlices of GENERATORS) {
    Object.assign(data, generateSlices(context, data));
  }
  return data;
}

export function createScenarioData(
  name: z.infer<typeof scenarioNameSchema>,
  now: number,
): UserData {
  if (name === "empty") return ONBOARDED_USER_DATA;
  return generateUserData({ now, dayCount: SCENARIO_DAY_COUNTS[name], seed: DEFAULT_SEED });
}
