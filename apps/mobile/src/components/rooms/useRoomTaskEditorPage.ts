import type { Interval } from "@ringlet/domain/items/intervalSchedule";
import { type RoomTaskDraft, roomTaskDraftSchema } from "@ringlet/domain/rooms/roomTaskSchema";
import { selectItemOfKind } from "@ringlet/store/items/itemSelectors";
import { createRoomTask } from "@ringlet/store/rooms/roomTaskThunks";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import type { RootStackParamList } from "../../navigation/routes";
import { useIntervalItemEditor } from "../common/items/useIntervalItemEditor";

const EMPTY_DRAFT: RoomTaskDraft = { title: "", everyDays: 7, initialDoneDate: null };

export function useRoomTaskEditorPage({ roomId, itemId }: RootStackParamList["RoomTaskEditor"]) {
  const { t } = useTranslation(["rooms", "recurringItems"]);
  const task = useAppSelector((state) => selectItemOfKind(state, "roomTask", itemId));
  const { form, handleSave } = useIntervalItemEditor<RoomTaskDraft>({
    item: task,
    schema: roomTaskDraftSchema,
    defaultValues: task ?? EMPTY_DRAFT,
    fieldLabels: {
      title: t("taskEditor.name"),
      everyDays: t("recurringItems:intervalEditor.count.day"),
    },
    createItem: (draft) => createRoomTask(roomId, draft),
    getName: (draft) => draft.title,
  });
  const { control } = form;
  const interval: Interval = { everyN: useWatch({ control, name: "everyDays" }), unit: "day" };

  return { control, task, interval, handleSave };
}
