import { randomUUID } from "node:crypto";
import { goalDraftSchema } from "@ringlet/domain/goals/goalDraft";
import { createGoal, updateGoal } from "@ringlet/store/goals/goalDraftThunks";
import {
  completeGoal,
  completeMilestone,
  setGoalDoneAt,
  setMilestoneDoneAt,
} from "@ringlet/store/goals/goalProgressThunks";
import type { UserData } from "@ringlet/store/userData";
import fc from "fast-check";
import { defineAction, defineRecordAction } from "./defineAction";
import { appearanceArbitraries, recentDateArbitrary, textArbitrary } from "./valueArbitraries";

const listGoals = ({ items }: UserData) =>
  Object.values(items).filter(({ kind }) => kind === "goal");
const listMilestones = ({ milestones }: UserData) => Object.values(milestones);

const milestoneDraft = textArbitrary.map((title) => ({ id: randomUUID(), title }));

const goalDraft = fc
  .record({
    ...appearanceArbitraries,
    title: textArbitrary,
    note: fc.option(textArbitrary),
    dueDate: fc.option(recentDateArbitrary),
    milestones: fc.array(milestoneDraft, { maxLength: 2 }),
    habitIdeaIds: fc.subarray(["h-water"]),
  })
  .map((fields) => goalDraftSchema.parse(fields));

export const GOAL_ACTIONS = [
  defineAction("createGoal", [goalDraft], createGoal),
  defineRecordAction("updateGoal", listGoals, [goalDraft], ({ id }, draft) =>
    updateGoal(id, draft),
  ),
  defineRecordAction("completeGoal", listGoals, [], ({ id }) => completeGoal(id)),
  defineRecordAction("reopenGoal", listGoals, [], ({ id }) => setGoalDoneAt(id, null)),
  defineRecordAction("completeMilestone", listMilestones, [], ({ id }) => completeMilestone(id)),
  defineRecordAction("reopenMilestone", listMilestones, [], ({ id }) =>
    setMilestoneDoneAt(id, null),
  ),
];
