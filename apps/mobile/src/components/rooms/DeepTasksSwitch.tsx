import type { RoomCondition } from "@ringlet/domain/rooms/roomSchema";
import { disableDeepTasks, enableDeepTasks } from "@ringlet/store/rooms/roomTaskThunks";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../hooks/storeHooks";
import { RowGroup } from "../common/lists/RowGroup";
import { SwitchRow } from "../common/lists/SwitchRow";
import { ConditionSheet } from "./ConditionSheet";

export function DeepTasksSwitch({ roomId, isOn }: { roomId: string; isOn: boolean }) {
  const { t } = useTranslation("rooms");
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleChange(shouldEnable: boolean) {
    if (shouldEnable) {
      setIsSheetOpen(true);
    } else {
      dispatch(disableDeepTasks(roomId));
    }
  }

  function handleSelectCondition(condition: RoomCondition) {
    setIsSheetOpen(false);
    dispatch(enableDeepTasks(roomId, condition));
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t("deepTasks.switch")}
          subtitle={t(isOn ? "deepTasks.onHint" : "deepTasks.offHint")}
          isOn={isOn}
          onChange={handleChange}
        />
      </RowGroup>
      {isSheetOpen && (
        <ConditionSheet onSelect={handleSelectCondition} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
