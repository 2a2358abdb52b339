import type { RoomType } from "@ringlet/domain/rooms/roomSchema";
import { describeInterval } from "@ringlet/i18n/describeSchedule";
import { ROOM_CHECKLISTS } from "@ringlet/ideas/roomChecklists";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "../common/forms/Field";
import { ListRow } from "../common/lists/ListRow";
import { RowGroup } from "../common/lists/RowGroup";

/** The essential tasks that a new room of `roomType` is created with. */
export const ChecklistPreview = memo(function ChecklistPreview({
  roomType,
}: {
  roomType: RoomType;
}) {
  const { t } = useTranslation("rooms");

  return (
    <Field label={t("editor.checklist")} hint={t("editor.checklistHint")}>
      <RowGroup>
        {ROOM_CHECKLISTS[roomType].essential.map(({ id, title, everyDays }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={describeInterval({ everyN: everyDays, unit: "day" })}
          />
        ))}
      </RowGroup>
    </Field>
  );
});
