import type { TodayFilter } from "@ringlet/store/today/todaySelectors";
import { useTranslation } from "react-i18next";
import { SectionHeading } from "../common/layout/SectionHeading";
import { GroupedList } from "../common/lists/GroupedList";
import { useCollapsibleSection } from "../common/lists/useCollapsibleSection";
import { DaySummaryCard } from "./DaySummaryCard";
import { SessionCard } from "./SessionCard";
import { TodayEmptyState } from "./TodayEmptyState";
import { TodayRow } from "./TodayRow";
import { useDoneEntries, useListedGroups } from "./todayEntryHooks";
import { useIsSummaryFixed } from "./useIsSummaryFixed";
import { useVisibleSession } from "./useVisibleSession";

export function TodayList({ filter }: { filter: TodayFilter }) {
  const { t } = useTranslation("today");
  const isSummaryFixed = useIsSummaryFixed();
  const session = useVisibleSession();
  const listedGroups = useListedGroups(filter);
  const doneEntries = useDoneEntries(filter);

  const doneSections = useCollapsibleSection(
    "done",
    t("doneSection", { count: doneEntries.length }),
    doneEntries,
  );
  const listedSections = listedGroups.map(({ group, entries }) => ({
    key: group,
    heading: filter === "all" && (
      <SectionHeading title={t(group === "goals" ? "sections.goals" : `filters.${group}`)} />
    ),
    data: entries,
  }));
  const isEmpty = listedSections.length === 0;
  // Only items and goals can be due, so no other entry turns "Nothing due" into "All done".
  const isAllDone = doneEntries.some(({ type }) => type === "item" || type === "goal");

  return (
    <GroupedList
      header={
        (!isSummaryFixed || session || isEmpty) && (
          <>
            {!isSummaryFixed && <DaySummaryCard />}
            {session && <SessionCard session={session} />}
            {isEmpty && <TodayEmptyState filter={filter} isAllDone={isAllDone} />}
          </>
        )
      }
      sections={[...listedSections, ...doneSections]}
      getRowKey={({ type, id }) => `${type}/${id}`}
      renderRow={(entry) => <TodayRow {...entry} />}
    />
  );
}
