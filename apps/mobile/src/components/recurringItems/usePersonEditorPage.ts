import type { Interval } from "@ringlet/domain/items/intervalSchedule";
import { type PersonDraft, personDraftSchema } from "@ringlet/domain/recurringItems/personSchema";
import { selectItemOfKind } from "@ringlet/store/items/itemSelectors";
import { createPerson } from "@ringlet/store/recurringItems/recurringItemThunks";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { useIntervalItemEditor } from "../common/items/useIntervalItemEditor";

const EMPTY_DRAFT: PersonDraft = {
  ...personDraftSchema.omit({ nickname: true }).parse({ everyDays: 14 }),
  nickname: "",
};

export function usePersonEditorPage(itemId: string | undefined) {
  const { t } = useTranslation("recurringItems");
  const person = useAppSelector((state) => selectItemOfKind(state, "person", itemId));
  const { form, handleSave } = useIntervalItemEditor<PersonDraft>({
    item: person,
    schema: personDraftSchema,
    defaultValues: person ?? EMPTY_DRAFT,
    fieldLabels: {
      nickname: t("personEditor.nickname"),
      everyDays: t("intervalEditor.count.day"),
    },
    createItem: createPerson,
    getName: (draft) => draft.nickname,
  });
  const { control } = form;
  const interval: Interval = { everyN: useWatch({ control, name: "everyDays" }), unit: "day" };

  return { control, person, interval, handleSave };
}
