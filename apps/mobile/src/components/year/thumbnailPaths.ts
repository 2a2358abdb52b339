import { HEAT_LEVELS, listHeatMapCells } from "@ringlet/domain/year/heatMap";
import type { MonthSummary } from "@ringlet/domain/year/periodSummary";

const CELL_PITCH = 12;

/** A square of 10 units with a corner radius of 3, from the left end of its top edge. */
const CELL_OUTLINE = "h4q3 0 3 3v4q0 3-3 3h-4q-3 0-3-3v-4q0-3 3-3z";

export const THUMBNAIL_SIZE = { width: 7 * CELL_PITCH, height: 6 * CELL_PITCH };

/** Returns one SVG path per heat level, so a month needs five native views instead of 31. */
export function createThumbnailPaths(summary: MonthSummary): string[] {
  const paths = HEAT_LEVELS.map(() => "");
  for (const { weekIndex, weekdayIndex, level } of listHeatMapCells(summary)) {
    paths[level] += `M${weekdayIndex * CELL_PITCH + 3} ${weekIndex * CELL_PITCH}${CELL_OUTLINE}`;
  }
  return paths;
}
