import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PeriodSwitcher } from "../common/calendar/PeriodSwitcher";
import { ChoiceGroup } from "../common/controls/ChoiceGroup";
import { IconButton } from "../common/controls/IconButton";
import { Screen } from "../common/layout/Screen";
import { TabHeader } from "../common/layout/TabHeader";
import { GroupedList } from "../common/lists/GroupedList";
import { ActivityRow } from "./ActivityRow";
import { DayHeading } from "./DayHeading";
import { MonthHeatMap } from "./MonthHeatMap";
import { PeriodTotals } from "./PeriodTotals";
import { SharePreviewSheet } from "./SharePreviewSheet";
import { useYearPage } from "./useYearPage";
import { YearHeatMap } from "./YearHeatMap";

const UNITS = ["month", "year"] as const;

export function YearPage() {
  const { t } = useTranslation("year");
  const page = useYearPage();
  const { cursor, summary, selectedDate, dayActivities } = page;

  const shareButton = summary.activeDayCount > 0 && (
    <IconButton icon={Share} label={t("share.open")} onPress={() => page.setIsSharing(true)} />
  );
  const listHeader = (
    <>
      <View className="-my-1 flex-row flex-wrap items-center justify-between">
        <ChoiceGroup
          label={t("units.label")}
          options={UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
          value={page.unit}
          onChange={(unit) => page.setUnit(unit)}
        />
        <View className="ml-auto">
          <PeriodSwitcher cursor={cursor} hasLabel={false} />
        </View>
      </View>
      {page.unit === "year" ? (
        <YearHeatMap summaries={page.yearMonthSummaries} onOpenMonth={page.handleOpenMonth} />
      ) : (
        <MonthHeatMap
          summary={page.monthSummary}
          selectedDate={selectedDate}
          onSelectDate={page.handleSelectDate}
        />
      )}
    </>
  );
  const daySection = selectedDate && {
    key: selectedDate,
    heading: <DayHeading date={selectedDate} activityCount={dayActivities.length} />,
    data: dayActivities,
  };

  return (
    <Screen
      header={
        <TabHeader
          caption={t("activeDays", { count: summary.activeDayCount })}
          title={cursor.label}
          action={shareButton}
        />
      }
    >
      <GroupedList
        header={listHeader}
        sections={daySection ? [daySection] : []}
        getRowKey={({ category, record }) => `${category}/${record.id}`}
        renderRow={(activity) => <ActivityRow activity={activity} />}
        footer={<PeriodTotals cursor={cursor} summary={summary} />}
      />
      {page.isSharing && (
        <SharePreviewSheet
          periodLabel={cursor.label}
          summary={summary}
          onClose={() => page.setIsSharing(false)}
        />
      )}
    </Screen>
  );
}
