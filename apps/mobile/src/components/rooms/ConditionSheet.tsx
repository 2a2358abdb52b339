import {
  ROOM_HUE,
  type RoomCondition,
  roomConditionSchema,
} from "@ringlet/domain/rooms/roomSchema";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Sparkles from "lucide-react-native/icons/sparkles";
import SprayCan from "lucide-react-native/icons/spray-can";
import { useTranslation } from "react-i18next";
import { ListRow } from "../common/lists/ListRow";
import { RowGroup } from "../common/lists/RowGroup";
import { BottomSheet } from "../common/overlays/BottomSheet";

const CONDITION_ICONS = { clean: Sparkles, moderate: CloudSun, dirty: SprayCan };

type ConditionSheetProps = { onSelect(condition: RoomCondition): void; onClose(): void };

export function ConditionSheet({ onSelect, onClose }: ConditionSheetProps) {
  const { t } = useTranslation("rooms");

  return (
    <BottomSheet title={t("deepTasks.condition")} onClose={onClose}>
      <RowGroup>
        {roomConditionSchema.options.map((condition) => (
          <ListRow
            key={condition}
            icon={CONDITION_ICONS[condition]}
            hue={ROOM_HUE}
            title={t(`conditions.${condition}.name`)}
            subtitle={t(`conditions.${condition}.description`)}
            onPress={() => onSelect(condition)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
