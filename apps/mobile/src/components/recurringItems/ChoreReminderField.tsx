import type { ChoreDraft } from "@ringlet/domain/recurringItems/choreSchema";
import { DEFAULT_REMINDER_TIMES } from "@ringlet/domain/reminders/reminderSettingsSchema";
import { selectReminderSettings } from "@ringlet/store/reminders/reminderSelectors";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { Banner } from "../common/display/Banner";
import { RowGroup } from "../common/lists/RowGroup";
import { PermissionBanner } from "../common/reminders/PermissionBanner";
import { ReminderSwitch } from "../common/reminders/ReminderSwitch";

export function ChoreReminderField({ control }: { control: Control<ChoreDraft> }) {
  const { t } = useTranslation("reminders");
  const { formatTime } = useFormatters();
  const { field } = useController({ control, name: "reminder" });
  const { recurringItemsTime } = useAppSelector(selectReminderSettings);
  const time = formatTime(recurringItemsTime ?? DEFAULT_REMINDER_TIMES.recurringItemsTime);

  return (
    <>
      <PermissionBanner />
      <RowGroup>
        <ReminderSwitch
          title={t("remindMe")}
          subtitle={t("chore.description", { time })}
          isOn={field.value}
          onChange={field.onChange}
        />
      </RowGroup>
      {field.value && recurringItemsTime === null && <Banner message={t("chore.enablesSection")} />}
    </>
  );
}
