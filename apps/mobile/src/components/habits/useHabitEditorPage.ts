import { useNavigation } from "@react-navigation/native";
import { getPresetSchedule } from "@ringlet/domain/habits/habitSchedule";
import { type HabitDraft, habitDraftSchema } from "@ringlet/domain/habits/habitSchema";
import { selectNextHabitHue } from "@ringlet/store/habits/habitSelectors";
import { createHabit, updateHabit } from "@ringlet/store/habits/habitThunks";
import { selectItemOfKind } from "@ringlet/store/items/itemSelectors";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import type { RootStackParamList } from "../../navigation/routes";
import { useEditorForm } from "../common/forms/useEditorForm";
import { useShowSnackbar } from "../common/overlays/SnackbarProvider";

const EMPTY_DRAFT: HabitDraft = {
  ...habitDraftSchema.omit({ name: true }).parse(getPresetSchedule("everyDay", 1)),
  name: "",
};

export function useHabitEditorPage(params: RootStackParamList["HabitEditor"]) {
  const { t } = useTranslation(["habits", "items"]);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const habit = useAppSelector((state) => selectItemOfKind(state, "habit", params?.itemId));
  const hue = useAppSelector(selectNextHabitHue);

  function saveDraft(draft: HabitDraft) {
    if (habit) {
      dispatch(updateHabit(habit.id, draft));
    } else {
      const itemId = dispatch(createHabit(draft));
      const openDetail = () => navigation.navigate("HabitDetail", { itemId });
      showSnackbar({
        message: t("added", { name: draft.name }),
        actions: [{ label: t("items:snackbar.view"), onPress: openDetail }],
      });
    }
    navigation.goBack();
  }

  const { form, handleSave } = useEditorForm<HabitDraft, HabitDraft>({
    schema: habitDraftSchema,
    defaultValues: { ...EMPTY_DRAFT, hue, ...habit, ...params?.draft },
    fieldLabels: {
      name: t("editor.name"),
      cue: t("editor.cue"),
      target: t("editor.target"),
      perDay: t("editor.perDay"),
    },
    onSave: saveDraft,
  });

  return { form, isNew: !habit, handleSave };
}
