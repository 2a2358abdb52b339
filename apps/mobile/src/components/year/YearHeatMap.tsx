import type { MonthKey } from "@ringlet/domain/dates/localDate";
import type { MonthSummary } from "@ringlet/domain/year/periodSummary";
import { View } from "react-native";
import { Card } from "../common/layout/Card";
import { HeatLegend } from "./HeatLegend";
import { MonthThumbnail } from "./MonthThumbnail";

type YearHeatMapProps = { summaries: readonly MonthSummary[]; onOpenMonth(month: MonthKey): void };

export function YearHeatMap({ summaries, onOpenMonth }: YearHeatMapProps) {
  return (
    <Card className="gap-2 px-2 py-3">
      <View className="flex-row flex-wrap">
        {summaries.map((summary) => (
          <MonthThumbnail key={summary.month} summary={summary} onOpen={onOpenMonth} />
        ))}
      </View>
      <HeatLegend />
    </Card>
  );
}
