import { ITEM_GROUPS } from "@ringlet/domain/today/itemGroup";
import {
  selectCollapsedItemIds,
  selectListedItemIds,
  type TodayFilter,
} from "@ringlet/store/today/todaySelectors";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../hooks/storeHooks";
import { ItemRow } from "../common/items/ItemRow";
import { SectionHeading } from "../common/layout/SectionHeading";
import { GroupedList } from "../common/lists/GroupedList";
import { useCollapsibleSection } from "../common/lists/useCollapsibleSection";
import { DaySummaryCard } from "./DaySummaryCard";
import { TodayEmptyState } from "./TodayEmptyState";
import { useIsSummaryFixed } from "./useIsSummaryFixed";

/** Selects only ids, so a change of one item's count does not re-render the list. */
export function TodayList({ filter }: { filter: TodayFilter }) {
  const { t } = useTranslation("today");
  const isSummaryFixed = useIsSummaryFixed();
  const listedIds = {
    habits: useAppSelector((state) => selectListedItemIds(state, "habits"), shallowEqual),
    rooms: useAppSelector((state) => selectListedItemIds(state, "rooms"), shallowEqual),
    recurringItems: useAppSelector(
      (state) => selectListedItemIds(state, "recurringItems"),
      shallowEqual,
    ),
  };
  const doneIds = useAppSelector((state) => selectCollapsedItemIds(state, filter), shallowEqual);

  const doneSections = useCollapsibleSection(
    "done",
    t("doneSection", { count: doneIds.length }),
    doneIds,
  );
  const listedSections = (filter === "all" ? ITEM_GROUPS : [filter])
    .filter((group) => listedIds[group].length > 0)
    .map((group) => ({
      key: group,
      heading: filter === "all" && <SectionHeading title={t(`filters.${group}`)} />,
      data: listedIds[group],
    }));
  const isEmpty = listedSections.length === 0;

  return (
    <GroupedList
      header={
        (isEmpty || !isSummaryFixed) && (
          <>
            {!isSummaryFixed && <DaySummaryCard />}
            {isEmpty && <TodayEmptyState filter={filter} isAllDone={doneIds.length > 0} />}
          </>
        )
      }
      sections={[...listedSections, ...doneSections]}
      getRowKey={(itemId) => itemId}
      renderRow={(itemId) => <ItemRow itemId={itemId} isOnToday />}
    />
  );
}
