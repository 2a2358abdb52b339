import { useTranslation } from "react-i18next";
import type { PageProps } from "../../navigation/routes";
import { EditorScreen } from "../common/forms/EditorScreen";
import { FormTextField } from "../common/forms/TextField";
import { DayIntervalFields } from "../common/items/DayIntervalFields";
import { InitialDoneDateField } from "../common/items/InitialDoneDateField";
import { useRoomTaskEditorPage } from "./useRoomTaskEditorPage";

export function RoomTaskEditorPage({ route }: PageProps<"RoomTaskEditor">) {
  const { t } = useTranslation("rooms");
  const { control, task, interval, handleSave } = useRoomTaskEditorPage(route.params);

  return (
    <EditorScreen
      title={t(task ? "taskEditor.editTitle" : "taskEditor.newTitle")}
      onSave={handleSave}
    >
      <FormTextField
        control={control}
        name="title"
        label={t("taskEditor.name")}
        placeholder={t("taskEditor.namePlaceholder")}
      />
      <DayIntervalFields control={control} name="everyDays" />
      <InitialDoneDateField
        control={control}
        name="initialDoneDate"
        item={task}
        interval={interval}
      />
    </EditorScreen>
  );
}
