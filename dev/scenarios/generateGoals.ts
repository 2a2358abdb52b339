import { addDays, type LocalDate } from "@ringlet/domain/dates/localDate";
import { getGoalDoneAt } from "@ringlet/domain/goals/doneAt";
import { goalSchema } from "@ringlet/domain/goals/goalSchema";
import { getItemName } from "@ringlet/domain/items/itemSchema";
import { createRecordMap } from "@ringlet/domain/records/recordMap";
import { GOAL_IDEAS, getIdeaHue } from "@ringlet/ideas/catalog";
import type { UserData } from "@ringlet/store/userData";
import sampleGoals from "./sampleGoals.json";
import type { ScenarioContext } from "./scenarioContext";

const DAYS_PER_MILESTONE = 8;
const DAYS_PER_REACHED_GOAL = 70;
const SAMPLE_GOAL_AGE_DAYS = 28;

export function generateGoals(context: ScenarioContext, { items }: UserData): Partial<UserData> {
  const records = [...generateReachedGoals(context), ...generateSampleGoals(context, items)];
  return {
    items: { ...items, ...createRecordMap(records.map(({ goal }) => goal)) },
    milestones: createRecordMap(records.flatMap(({ milestones }) => milestones)),
  };
}

/** The active and archived goals, which are the same in every scenario. None is due today. */
function generateSampleGoals(context: ScenarioContext, items: UserData["items"]) {
  return sampleGoals.map(({ dueInDays, doneCount, milestoneTitles, habitNames, ...fields }) => {
    const dueDate = dueInDays === undefined ? null : addDays(context.today, dueInDays);
    const supportingHabitIds = Object.values(items)
      .filter((item) => habitNames.some((name) => name === getItemName(item)))
      .map(({ id }) => id);
    return createGoalRecords(context, {
      fields: { ...fields, dueDate, supportingHabitIds },
      createdDate: addDays(context.today, -SAMPLE_GOAL_AGE_DAYS),
      milestoneTitles,
      doneCount,
    });
  });
}

function generateReachedGoals(context: ScenarioContext) {
  const length = Math.floor(context.pastDates.length / DAYS_PER_REACHED_GOAL);
  return Array.from({ length }, (_, index) => {
    const idea = context.pickElement(GOAL_IDEAS);
    return createGoalRecords(context, {
      fields: { title: idea.name, icon: idea.icon, hue: getIdeaHue(idea) },
      createdDate: addDays(context.startDate, index * DAYS_PER_REACHED_GOAL),
      milestoneTitles: idea.milestones,
      doneCount: idea.milestones.length,
    });
  });
}

type GoalOptions = {
  /** Parsed with `goalSchema`. */
  fields: object;
  createdDate: LocalDate;
  milestoneTitles: string[];
  doneCount: number;
};

function createGoalRecords(
  { createId, getDateTime }: ScenarioContext,
  { fields, createdDate, milestoneTitles, doneCount }: GoalOptions,
) {
  const createdAt = getDateTime(createdDate, "09:00");
  const goal = goalSchema.parse({ ...fields, id: createId(), kind: "goal", createdAt });
  const milestones = milestoneTitles.map((title, order) => {
    const doneDate = addDays(createdDate, (order + 1) * DAYS_PER_MILESTONE);
    const doneAt = order < doneCount ? getDateTime(doneDate, "18:00") : null;
    return { id: createId(), goalId: goal.id, title, order, doneAt };
  });
  return { goal: { ...goal, doneAt: getGoalDoneAt(goal, milestones) }, milestones };
}
