import { selectReminderSettings } from "@ringlet/store/reminders/reminderSelectors";
import { updateReminderSettings } from "@ringlet/store/reminders/reminderSettingsThunks";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../../hooks/storeHooks";
import type { RowContentProps } from "../lists/ListRow";
import { RowGroup } from "../lists/RowGroup";
import { ReminderSwitch } from "./ReminderSwitch";

/** Show a `PermissionBanner` on the same screen. */
export function FocusReminderCard(content: Pick<RowContentProps, "title" | "icon" | "hue">) {
  const { t } = useTranslation("reminders");
  const dispatch = useAppDispatch();
  const { isFocusEndOn } = useAppSelector(selectReminderSettings);

  return (
    <RowGroup>
      <ReminderSwitch
        {...content}
        subtitle={t("focus.description")}
        isOn={isFocusEndOn}
        onChange={(isOn) => dispatch(updateReminderSettings({ isFocusEndOn: isOn }))}
      />
    </RowGroup>
  );
}
