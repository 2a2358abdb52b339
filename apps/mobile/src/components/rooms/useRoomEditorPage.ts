import { useNavigation } from "@react-navigation/native";
import { getDefaultRoomType, getUniqueRoomName } from "@ringlet/domain/rooms/roomDefaults";
import { type RoomDraft, type RoomType, roomDraftSchema } from "@ringlet/domain/rooms/roomSchema";
import { selectRoom, selectSortedRooms } from "@ringlet/store/rooms/roomSelectors";
import { createRoom, updateRoom } from "@ringlet/store/rooms/roomThunks";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useEditorForm } from "../common/forms/useEditorForm";
import { useShowSnackbar } from "../common/overlays/SnackbarProvider";

export function useRoomEditorPage(roomId: string | undefined) {
  const { t } = useTranslation("rooms");
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const room = useAppSelector((state) => selectRoom(state, roomId));
  const otherRooms = useAppSelector(selectSortedRooms).filter(({ id }) => id !== roomId);
  const defaultType = getDefaultRoomType(otherRooms);
  const getDefaultName = (type: RoomType) => getUniqueRoomName(t(`types.${type}`), otherRooms);

  function saveDraft(draft: RoomDraft) {
    if (room) {
      dispatch(updateRoom(room.id, draft));
    } else {
      dispatch(createRoom(draft));
      showSnackbar({ message: t("added", { name: draft.name }) });
    }
    navigation.goBack();
  }

  const { form, handleSave } = useEditorForm<RoomDraft, RoomDraft>({
    schema: roomDraftSchema,
    defaultValues: {
      name: getDefaultName(defaultType),
      type: defaultType,
      condition: "moderate",
      ...room,
    },
    fieldLabels: { name: t("editor.name") },
    onSave: saveDraft,
  });
  const { field: typeField } = useController({ control: form.control, name: "type" });
  const { field: conditionField } = useController({ control: form.control, name: "condition" });

  function handleTypeChange(nextType: RoomType) {
    const name = form.getValues("name").trim();
    const hasCustomName = name !== "" && name !== getDefaultName(typeField.value);
    if (!hasCustomName)
      form.setValue("name", getDefaultName(nextType), { shouldDirty: true, shouldValidate: true });
    typeField.onChange(nextType);
  }

  return {
    form,
    isNew: !room,
    type: typeField.value,
    condition: conditionField.value,
    handleTypeChange,
    handleConditionChange: conditionField.onChange,
    handleSave,
  };
}
