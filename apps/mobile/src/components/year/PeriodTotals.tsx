import { ACTIVITY_CATEGORIES, type PeriodSummary } from "@ringlet/domain/year/periodSummary";
import { describeTotal } from "@ringlet/i18n/describePeriodSummary";
import { selectFastCount } from "@ringlet/store/year/yearSelectors";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import type { PeriodCursor } from "../common/calendar/usePeriodCursor";
import { Grid } from "../common/layout/Grid";
import { SectionHeading } from "../common/layout/SectionHeading";
import { CATEGORY_APPEARANCE } from "./categoryAppearance";
import { EmptyPeriod } from "./EmptyPeriod";
import { TotalCard } from "./TotalCard";

type PeriodTotalsProps = { cursor: PeriodCursor; summary: PeriodSummary };

export function PeriodTotals({ cursor, summary }: PeriodTotalsProps) {
  const { t } = useTranslation("year");
  const formatters = useFormatters();
  const fastCount = useAppSelector((state) => selectFastCount(state, cursor.range));

  if (summary.activeDayCount === 0 && fastCount === 0) return <EmptyPeriod cursor={cursor} />;
  const currentTitle = t(cursor.unit === "year" ? "heading.year" : "heading.month");

  return (
    <>
      <SectionHeading
        title={cursor.isCurrent ? currentTitle : t("heading.past", { period: cursor.label })}
      />
      <Grid>
        {ACTIVITY_CATEGORIES.filter((category) => summary.totals[category] > 0).map((category) => (
          <TotalCard
            key={category}
            {...CATEGORY_APPEARANCE[category]}
            {...describeTotal(category, summary.totals[category], formatters)}
          />
        ))}
        {fastCount > 0 && (
          <TotalCard
            {...SECTION_APPEARANCE.fasting}
            value={formatters.formatNumber(fastCount)}
            label={t("totals.fasts", { count: fastCount })}
          />
        )}
      </Grid>
    </>
  );
}
