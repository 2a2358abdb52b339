import type { Habit } from "@ringlet/domain/habits/habitSchema";
import type { Chore } from "@ringlet/domain/recurringItems/choreSchema";
import { selectActiveHabits } from "@ringlet/store/habits/habitSelectors";
import {
  selectActiveChores,
  selectHasRemindedRecurringItems,
  selectReminderSettings,
} from "@ringlet/store/reminders/reminderSelectors";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { AppText } from "../common/display/AppText";
import { Banner } from "../common/display/Banner";
import { Screen } from "../common/layout/Screen";
import { SectionHeading } from "../common/layout/SectionHeading";
import { StackHeader } from "../common/layout/StackHeader";
import { GroupedList, type ListSection } from "../common/lists/GroupedList";
import { FocusReminderCard } from "../common/reminders/FocusReminderCard";
import { PermissionBanner } from "../common/reminders/PermissionBanner";
import { ItemReminderRow } from "./ItemReminderRow";
import { SectionReminderCard } from "./SectionReminderCard";

export function RemindersPage() {
  const { t } = useTranslation("reminders");
  const habits = useAppSelector(selectActiveHabits);
  const chores = useAppSelector(selectActiveChores);
  const hasRemindedItems = useAppSelector(selectHasRemindedRecurringItems);
  const isRecurringItemsOn = useAppSelector(selectReminderSettings).recurringItemsTime !== null;

  const sections: ListSection<Chore | Habit>[] = [
    {
      key: "chores",
      heading: <SectionHeading title={t("chore.heading")} />,
      data: isRecurringItemsOn ? chores : [],
    },
    { key: "habits", heading: <SectionHeading title={t("sections.habits")} />, data: habits },
  ];

  return (
    <Screen header={<StackHeader title={t("title")} />}>
      <GroupedList
        header={
          <>
            <AppText variant="caption" tone="textSecondary" className="px-0.5">
              {t("introduction")}
            </AppText>
            <PermissionBanner />
            <SectionReminderCard settingName="checkInTime" />
            <SectionReminderCard settingName="weeklyWinsTime" />
            <FocusReminderCard title={t("sections.focus")} {...SECTION_APPEARANCE.focus} />
            <SectionReminderCard settingName="recurringItemsTime" />
            {isRecurringItemsOn && !hasRemindedItems && (
              <Banner message={t("chore.noneSelected")} />
            )}
          </>
        }
        sections={sections.filter(({ data }) => data.length > 0)}
        getRowKey={(item) => item.id}
        renderRow={(item) => <ItemReminderRow item={item} />}
      />
    </Screen>
  );
}
