import { roomConditionSchema } from "@ringlet/domain/rooms/roomSchema";
import { useTranslation } from "react-i18next";
import type { PageProps } from "../../navigation/routes";
import { ChoiceField } from "../common/forms/ChoiceField";
import { EditorScreen } from "../common/forms/EditorScreen";
import { FormTextField } from "../common/forms/TextField";
import { ChecklistPreview } from "./ChecklistPreview";
import { RoomTypeField } from "./RoomTypeField";
import { useRoomEditorPage } from "./useRoomEditorPage";

export function RoomEditorPage({ route }: PageProps<"RoomEditor">) {
  const { t } = useTranslation("rooms");
  const { form, isNew, type, condition, handleTypeChange, handleConditionChange, handleSave } =
    useRoomEditorPage(route.params?.roomId);

  return (
    <EditorScreen title={t(isNew ? "editor.newTitle" : "editor.editTitle")} onSave={handleSave}>
      <RoomTypeField
        value={type}
        hint={isNew ? undefined : t("editor.typeHint")}
        onChange={handleTypeChange}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t("editor.name")}
        selectTextOnFocus
      />
      {isNew && (
        <>
          <ChoiceField
            label={t("editor.condition")}
            hint={t(`conditions.${condition}.description`)}
            options={roomConditionSchema.options.map((value) => ({
              value,
              label: t(`conditions.${value}.name`),
            }))}
            value={condition}
            onChange={handleConditionChange}
          />
          <ChecklistPreview roomType={type} />
        </>
      )}
    </EditorScreen>
  );
}
