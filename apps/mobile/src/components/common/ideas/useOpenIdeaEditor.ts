import { useNavigation } from "@react-navigation/native";
import { createGoalTemplate } from "@ringlet/ideas/createGoalTemplate";
import { createHabitDraft } from "@ringlet/ideas/habitLevels";
import type { Idea } from "@ringlet/ideas/ideaSchema";
import { selectActiveHabits } from "@ringlet/store/habits/habitSelectors";
import { useAppSelector, useToday } from "../../../hooks/storeHooks";

/** Returns a function that opens the habit or goal editor with the default values of an idea. */
export function useOpenIdeaEditor(): (idea: Idea) => void {
  const navigation = useNavigation();
  const today = useToday();
  const activeHabits = useAppSelector(selectActiveHabits);

  return (idea) => {
    if (idea.kind === "habit") {
      navigation.navigate("HabitEditor", { draft: createHabitDraft(idea) });
    } else {
      navigation.navigate("GoalEditor", { draft: createGoalTemplate(idea, today, activeHabits) });
    }
  };
}
