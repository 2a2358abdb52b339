import { listDailyTotals } from "@ringlet/domain/trackers/trackerHistory";
import { isBinaryTracker } from "@ringlet/domain/trackers/trackerSchema";
import type { TrackerStatus } from "@ringlet/domain/trackers/trackerStatus";
import { fromHundredths } from "@ringlet/domain/trackers/trackerTotals";
import { describeDelta } from "@ringlet/i18n/describeTracker";
import { selectTrackerHistory } from "@ringlet/store/trackers/trackerSelectors";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { Button } from "../common/controls/Button";
import { Banner } from "../common/display/Banner";
import { CaptionedHeading } from "../common/layout/CaptionedHeading";
import { GroupedList } from "../common/lists/GroupedList";
import { DeleteTrackerButton } from "./DeleteTrackerButton";
import { StepRow } from "./StepRow";
import { TotalChart } from "./TotalChart";

/** Keeps the delete button at the end of the list within a short scroll. */
const INITIAL_MONTH_COUNT = 2;

/** The scrolling body of a tracker's detail. `children` are shown above the history. */
export function StepHistory({ status, children }: { status: TrackerStatus; children: ReactNode }) {
  const { t } = useTranslation("trackers");
  const formatters = useFormatters();
  const { tracker, total } = status;
  const history = useAppSelector((state) => selectTrackerHistory(state, tracker.id));
  const [isExpanded, setIsExpanded] = useState(false);
  const hasAmounts = !isBinaryTracker(tracker);
  const visibleMonths = isExpanded ? history : history.slice(0, INITIAL_MONTH_COUNT);
  const stepCount = history.reduce((count, { steps }) => count + steps.length, 0);

  const sections = visibleMonths.map(({ month, steps, hundredths }) => ({
    key: month,
    heading: (
      <CaptionedHeading
        title={formatters.formatDate(`${month}-01`, "monthYear")}
        caption={hasAmounts ? describeDelta(tracker, fromHundredths(hundredths), formatters) : null}
      />
    ),
    data: steps,
  }));

  return (
    <GroupedList
      header={
        <>
          {children}
          {hasAmounts && (
            <TotalChart type={tracker.type} dailyTotals={listDailyTotals(history, total)} />
          )}
          {hasAmounts && stepCount === 0 && <Banner message={t("detail.noSteps")} />}
        </>
      }
      sections={sections}
      getRowKey={(step) => step.id}
      renderRow={(step) => <StepRow tracker={tracker} step={step} />}
      footer={
        <>
          {visibleMonths.length < history.length && (
            <Button
              variant="plain"
              label={t("detail.showEarlier")}
              onPress={() => setIsExpanded(true)}
            />
          )}
          <DeleteTrackerButton tracker={tracker} stepCount={stepCount} />
        </>
      }
    />
  );
}
