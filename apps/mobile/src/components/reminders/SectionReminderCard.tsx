import { DEFAULT_REMINDER_TIMES } from "@ringlet/domain/reminders/reminderSettingsSchema";
import { selectReminderSettings } from "@ringlet/store/reminders/reminderSelectors";
import { updateReminderSettings } from "@ringlet/store/reminders/reminderSettingsThunks";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { ReminderTimeCard } from "../common/reminders/ReminderTimeCard";

const APPEARANCES = {
  checkInTime: SECTION_APPEARANCE.checkIns,
  weeklyWinsTime: SECTION_APPEARANCE.wins,
  recurringItemsTime: SECTION_APPEARANCE.recurringItems,
};

export function SectionReminderCard({ settingName }: { settingName: keyof typeof APPEARANCES }) {
  const { t } = useTranslation("reminders");
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectReminderSettings);

  return (
    <ReminderTimeCard
      {...APPEARANCES[settingName]}
      title={t(`${settingName}.title`)}
      subtitle={t(`${settingName}.description`)}
      timeLabel={t(`${settingName}.time`)}
      time={settings[settingName]}
      defaultTime={DEFAULT_REMINDER_TIMES[settingName]}
      onChange={(time) => dispatch(updateReminderSettings({ [settingName]: time }))}
    />
  );
}
