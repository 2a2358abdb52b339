import { CommonActions, type NavigationState } from "@react-navigation/native";

const CREATION_ROUTE_NAMES = ["IdeaPicker", "GoalIdea", "GoalEditor"];

/** Replaces the editor, and the picker and idea routes that led to it, with the goal's detail. */
export function createShowGoalAction(state: NavigationState, goalId: string) {
  const index = state.routes.findIndex(({ name }) => CREATION_ROUTE_NAMES.includes(name));
  const detailRoute = {
    key: `GoalDetail-${goalId}`,
    name: "GoalDetail",
    params: { itemId: goalId },
  };
  return CommonActions.reset({
    ...state,
    index,
    routes: [...state.routes.slice(0, index), detailRoute],
  });
}
