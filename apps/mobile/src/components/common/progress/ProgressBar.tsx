import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import { View } from "react-native";
import { useTheme } from "../../../theme/ThemeScope";

/** Decorative: show the value as text beside it. `progress` is clamped to the range 0 to 1. */
export function ProgressBar({ progress, hue }: { progress: number; hue: Hue }) {
  const { solid, tint } = useTheme().hues[hue];
  const percent = 100 * Math.min(Math.max(progress, 0), 1);

  return (
    <View className="h-2 overflow-hidden rounded-full" style={{ backgroundColor: tint }}>
      <View className="h-2 rounded-full" style={{ width: `${percent}%`, backgroundColor: solid }} />
    </View>
  );
}
