import { useNavigation } from "@react-navigation/native";
import { createDraftFromGoal, createDraftFromTemplate } from "@ringlet/domain/goals/goalDraft";
import { createGoal, updateGoal } from "@ringlet/store/goals/goalDraftThunks";
import { selectGoalMilestones } from "@ringlet/store/goals/milestoneSelectors";
import { selectItemOfKind } from "@ringlet/store/items/itemSelectors";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useServices } from "../../hooks/useServices";
import type { RootStackParamList } from "../../navigation/routes";
import { useEditorForm } from "../common/forms/useEditorForm";
import { createShowGoalAction } from "./createShowGoalAction";
import { type GoalFormValues, goalFormSchema } from "./goalForm";

export function useGoalEditorPage(params: RootStackParamList["GoalEditor"]) {
  const { t } = useTranslation("goals");
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const goal = useAppSelector((state) => selectItemOfKind(state, "goal", params?.itemId));
  const milestones = useAppSelector((state) => selectGoalMilestones(state, params?.itemId));
  const [initialDraft] = useState(() =>
    goal
      ? createDraftFromGoal(goal, milestones)
      : createDraftFromTemplate(params?.draft ?? {}, createId),
  );

  function saveValues({ pendingMilestoneTitle, ...fields }: GoalFormValues) {
    const pendingMilestones =
      pendingMilestoneTitle === null ? [] : [{ id: createId(), title: pendingMilestoneTitle }];
    const draft = { ...fields, milestones: [...fields.milestones, ...pendingMilestones] };
    if (goal) {
      dispatch(updateGoal(goal.id, draft));
      navigation.goBack();
    } else {
      const goalId = dispatch(createGoal(draft));
      navigation.dispatch((state) => createShowGoalAction(state, goalId));
    }
  }

  const { form, handleSave } = useEditorForm<GoalFormValues, GoalFormValues>({
    schema: goalFormSchema,
    defaultValues: { ...initialDraft, pendingMilestoneTitle: "" },
    fieldLabels: {
      title: t("editor.title"),
      note: t("editor.note"),
      dueDate: t("editor.dueDate"),
      pendingMilestoneTitle: t("editor.milestone"),
    },
    onSave: saveValues,
  });

  return { form, initialDraft, isNew: !goal, handleSave };
}
