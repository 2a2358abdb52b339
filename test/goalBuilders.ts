import { type GoalDraft, goalDraftSchema } from "@ringlet/domain/goals/goalDraft";
import { type Goal, goalSchema } from "@ringlet/domain/goals/goalSchema";
import { type Milestone, milestoneSchema } from "@ringlet/domain/goals/milestoneSchema";

export function buildGoal(overrides: Partial<Goal> = {}): Goal {
  return goalSchema.parse({
    id: "goal-1",
    kind: "goal",
    createdAt: "2026-01-01T09:00:00.000Z",
    title: "Run a 5K",
    ...overrides,
  });
}

/** Returns "Run 1 km", "Run 2 km" and so on for `buildGoal()`, one for each of `doneAtValues`. */
export function buildMilestones(doneAtValues: (string | null)[]): Milestone[] {
  return doneAtValues.map((doneAt, order) =>
    milestoneSchema.parse({
      id: `milestone-${order + 1}`,
      goalId: "goal-1",
      title: `Run ${order + 1} km`,
      order,
      doneAt,
    }),
  );
}

export function buildGoalDraft(overrides: Partial<GoalDraft> = {}): GoalDraft {
  return { ...goalDraftSchema.parse({ title: "Run a 5K" }), ...overrides };
}
