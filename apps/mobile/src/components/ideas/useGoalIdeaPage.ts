import { useNavigation } from "@react-navigation/native";
import { createGoalTemplate } from "@ringlet/ideas/createGoalTemplate";
import type { GoalIdea } from "@ringlet/ideas/ideaSchema";
import { selectActiveHabits } from "@ringlet/store/habits/habitSelectors";
import { useState } from "react";
import { useAppSelector, useToday } from "../../hooks/storeHooks";

export function useGoalIdeaPage(idea: GoalIdea) {
  const navigation = useNavigation();
  const today = useToday();
  const template = createGoalTemplate(idea, today, useAppSelector(selectActiveHabits));
  const [milestoneTitles, toggleMilestone] = useSelection(
    idea.milestones,
    template.milestoneTitles,
  );
  const [habitIdeaIds, toggleHabitIdea] = useSelection(idea.habitIds, template.habitIdeaIds);
  const draft = { ...template, milestoneTitles, habitIdeaIds };

  return {
    draft,
    addedHabitIdeaIds: template.habitIdeaIds,
    toggleMilestone,
    toggleHabitIdea,
    openEditor: () => navigation.navigate("GoalEditor", { draft }),
  };
}

/** Returns the selected values in the order of `options`, and a function that toggles one. */
function useSelection(options: string[], defaultValues: string[]) {
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  const isSelected = (option: string) => overrides[option] ?? defaultValues.includes(option);
  const toggleOption = (option: string) =>
    setOverrides({ ...overrides, [option]: !isSelected(option) });
  return [options.filter(isSelected), toggleOption] as const;
}
