import type { RecentMonthsSelector } from "@ringlet/store/records/createRecentMonthsSelector";
import { type ReactNode, useState } from "react";
import { useAppSelector } from "../../../hooks/storeHooks";
import { useFormatters } from "../../../hooks/useFormatters";
import { CaptionedHeading } from "../layout/CaptionedHeading";
import { GroupedList } from "./GroupedList";

const MONTHS_PER_PAGE = 6;

type MonthlyListProps<Row> = {
  selectMonths: RecentMonthsSelector<Row>;
  /** Returns the text beside the name of the month that holds `records`. */
  describeTotal?(records: Row[]): string;
  renderRow(record: Row): ReactNode;
  header?: ReactNode;
  emptyState?: ReactNode;
  initialCellCount?: number;
};

/** A history with one section per month. It reads earlier months as the user scrolls. */
export function MonthlyList<Row extends { id: string }>({
  selectMonths,
  describeTotal,
  renderRow,
  header,
  emptyState,
  initialCellCount,
}: MonthlyListProps<Row>) {
  const { formatDate } = useFormatters();
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
  const months = useAppSelector((state) => selectMonths(state, monthCount));

  const sections = months.map(({ month, records }) => ({
    key: month,
    heading: (
      <CaptionedHeading
        title={formatDate(`${month}-01`, "monthYear")}
        caption={describeTotal?.(records) ?? null}
      />
    ),
    data: records,
  }));

  return (
    <GroupedList
      header={header}
      footer={months.length === 0 && emptyState}
      initialCellCount={initialCellCount}
      sections={sections}
      getRowKey={({ id }) => id}
      renderRow={renderRow}
      onEndReached={() => setMonthCount(monthCount + MONTHS_PER_PAGE)}
    />
  );
}
