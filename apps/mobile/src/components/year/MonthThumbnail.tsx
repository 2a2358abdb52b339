import { HEAT_LEVELS } from "@ringlet/domain/year/heatMap";
import type { MonthSummary } from "@ringlet/domain/year/periodSummary";
import { memo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useHeatColors } from "../common/calendar/useHeatColors";
import { createThumbnailPaths, THUMBNAIL_SIZE } from "./thumbnailPaths";

export const MonthThumbnail = memo(function MonthThumbnail({ summary }: { summary: MonthSummary }) {
  const heatColors = useHeatColors();
  const paths = createThumbnailPaths(summary);
  const { width, height } = THUMBNAIL_SIZE;

  return (
    <View style={{ aspectRatio: width / height }}>
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {HEAT_LEVELS.filter((level) => paths[level]).map((level) => (
          <Path key={level} d={paths[level]} fill={heatColors[level].fill} />
        ))}
      </Svg>
    </View>
  );
});
