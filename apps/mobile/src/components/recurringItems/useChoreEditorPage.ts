import { type ChoreDraft, choreDraftSchema } from "@ringlet/domain/recurringItems/choreSchema";
import { DEFAULT_REMINDER_TIMES } from "@ringlet/domain/reminders/reminderSettingsSchema";
import { findChoreIdea } from "@ringlet/ideas/choreIdeas";
import { selectItemOfKind } from "@ringlet/store/items/itemSelectors";
import { createChore } from "@ringlet/store/recurringItems/recurringItemThunks";
import { selectReminderSettings } from "@ringlet/store/reminders/reminderSelectors";
import { updateReminderSettings } from "@ringlet/store/reminders/reminderSettingsThunks";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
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
  const dispatch = useAppDispatch();
  const chore = useAppSelector((state) => selectItemOfKind(state, "chore", params?.itemId));
  const isSectionReminderOn = useAppSelector(selectReminderSettings).recurringItemsTime !== null;
  // A chore's reminder fires only while the Keeping up reminder is on. Until then its switch is
  // shown as off, and a save preserves the stored value.
  const hasInactiveReminder = chore?.reminder === true && !isSectionReminderOn;

  function preserveInactiveReminder(draft: ChoreDraft): ChoreDraft {
    return { ...draft, reminder: draft.reminder || hasInactiveReminder };
  }

  function enableSectionReminder() {
    const isSwitchOn = form.getValues("reminder");
    if (!isSwitchOn || isSectionReminderOn) return;
    const { recurringItemsTime } = DEFAULT_REMINDER_TIMES;
    dispatch(updateReminderSettings({ recurringItemsTime }));
  }

  const { form, handleSave } = useIntervalItemEditor<ChoreDraft>({
    item: chore,
    schema: choreDraftSchema.transform(preserveInactiveReminder),
    defaultValues: chore
      ? { ...chore, reminder: chore.reminder && isSectionReminderOn }
      : createDraft(params?.ideaId),
    fieldLabels: { title: t("choreEditor.name"), everyN: t("choreEditor.everyN") },
    createItem: createChore,
    getName: (draft) => draft.title,
    onSaved: enableSectionReminder,
  });
  const { control } = form;
  const { field: unitField } = useController({ control, name: "unit" });
  const interval = { everyN: useWatch({ control, name: "everyN" }), unit: unitField.value };

  return { control, chore, interval, handleUnitChange: unitField.onChange, handleSave };
}
