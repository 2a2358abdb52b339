import { type ChoreDraft, choreDraftSchema } from "@ringlet/domain/recurringItems/choreSchema";
import { findChoreIdea } from "@ringlet/ideas/choreIdeas";
import { selectItemOfKind } from "@ringlet/store/items/itemSelectors";
import { createChore } from "@ringlet/store/recurringItems/recurringItemThunks";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import type { RootStackParamList } from "../../navigation/routes";
import { useIntervalItemEditor } from "../common/items/useIntervalItemEditor";

const EMPTY_DRAFT: ChoreDraft = {
  ...choreDraftSchema.omit({ title: true }).parse({ everyN: 1, unit: "week" }),
  title: "",
};

function createDraft(ideaId: string | undefined): ChoreDraft {
  const idea = findChoreIdea(ideaId);
  return idea ? choreDraftSchema.parse({ ...idea, sourceIdeaId: idea.id }) : EMPTY_DRAFT;
}

export function useChoreEditorPage(params: RootStackParamList["ChoreEditor"]) {
  const { t } = useTranslation("recurringItems");
  const chore = useAppSelector((state) => selectItemOfKind(state, "chore", params?.itemId));
  const { form, handleSave } = useIntervalItemEditor<ChoreDraft>({
    item: chore,
    schema: choreDraftSchema,
    defaultValues: chore ?? createDraft(params?.ideaId),
    fieldLabels: { title: t("choreEditor.name"), everyN: t("choreEditor.everyN") },
    createItem: createChore,
    getName: (draft) => draft.title,
  });
  const { control } = form;
  const { field: unitField } = useController({ control, name: "unit" });
  const interval = { everyN: useWatch({ control, name: "everyN" }), unit: unitField.value };

  return { control, chore, interval, handleUnitChange: unitField.onChange, handleSave };
}
