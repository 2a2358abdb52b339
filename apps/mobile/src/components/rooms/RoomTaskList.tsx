import { isItemActive } from "@ringlet/domain/items/itemSchema";
import type { Room } from "@ringlet/domain/rooms/roomSchema";
import { selectRoomTasks } from "@ringlet/store/rooms/roomSelectors";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { ItemRow } from "../common/items/ItemRow";
import { SectionHeading } from "../common/layout/SectionHeading";
import { GroupedList } from "../common/lists/GroupedList";
import { useCollapsibleSection } from "../common/lists/useCollapsibleSection";
import { DeepTasksSwitch } from "./DeepTasksSwitch";
import { DeleteRoomButton } from "./DeleteRoomButton";
import { RoomFreshnessCard } from "./RoomFreshnessCard";

export function RoomTaskList({ room }: { room: Room }) {
  const { t } = useTranslation("rooms");
  const tasks = useAppSelector((state) => selectRoomTasks(state, room.id));
  const activeTasks = tasks.filter(isItemActive);
  const essentialTasks = activeTasks.filter(({ tier }) => tier === "essential");
  const deepTasks = activeTasks.filter(({ tier }) => tier === "deep");
  const archivedTasks = tasks.filter(({ enabled, archived }) => enabled && archived);
  const areDeepTasksEnabled = tasks.some(({ tier, enabled }) => tier === "deep" && enabled);
  const archivedSections = useCollapsibleSection(
    "archived",
    t("archivedSection", { count: archivedTasks.length }),
    archivedTasks,
  );

  return (
    <GroupedList
      header={<RoomFreshnessCard roomId={room.id} />}
      sections={[
        {
          key: "essential",
          heading: essentialTasks.length > 0 && <SectionHeading title={t("detail.essentials")} />,
          data: essentialTasks,
        },
        {
          key: "deep",
          heading: <DeepTasksSwitch roomId={room.id} isOn={areDeepTasksEnabled} />,
          data: deepTasks,
        },
        ...archivedSections,
      ]}
      getRowKey={(task) => task.id}
      renderRow={(task) => <ItemRow itemId={task.id} />}
      footer={<DeleteRoomButton room={room} taskCount={tasks.length} />}
    />
  );
}
