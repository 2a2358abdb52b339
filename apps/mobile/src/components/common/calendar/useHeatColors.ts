import type { HeatLevel } from "@ringlet/domain/year/heatMap";
import { useTheme } from "../../../theme/ThemeScope";
import type { ColorToken } from "../../../theme/theme";

/** The fill of each heat level, and the text tone that has a contrast of 4.5 on it over a card. */
export function useHeatColors(): Record<HeatLevel, { fill: string; textTone: ColorToken }> {
  const { colors, colorScheme, hues } = useTheme();
  const getFill = (opacity: number) => hues.green.solid + Math.round(255 * opacity).toString(16);

  return {
    0: { fill: colors.surfaceMuted, textTone: "textSecondary" },
    1: { fill: getFill(0.25), textTone: "text" },
    2: { fill: getFill(0.45), textTone: "text" },
    3: { fill: getFill(0.7), textTone: colorScheme === "dark" ? "surface" : "text" },
    4: { fill: hues.green.solid, textTone: "surface" },
  };
}
