import { selectReminderSettings } from "@ringlet/store/reminders/reminderSelectors";
import { updateReminderSettings } from "@ringlet/store/reminders/reminderSettingsThunks";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../../hooks/storeHooks";
import { SECTION_APPEARANCE } from "../../../theme/sectionAppearance";
import type { RowContentProps } from "../lists/ListRow";
import { RowGroup } from "../lists/RowGroup";
import { PermissionBanner } from "./PermissionBanner";
import { ReminderSwitch } from "./ReminderSwitch";

/** For a screen that shows its own `PermissionBanner`. */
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

export function FocusReminderSwitch() {
  const { t } = useTranslation("reminders");

  return (
    <>
      <PermissionBanner />
      <FocusReminderCard title={t("focus.title")} hue={SECTION_APPEARANCE.focus.hue} />
    </>
  );
}
