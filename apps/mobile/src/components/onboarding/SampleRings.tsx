import { View } from "react-native";
import { useTheme } from "../../theme/ThemeScope";
import { CelebrationBurst } from "../common/progress/CelebrationBurst";
import { DoneMark } from "../common/progress/DoneMark";
import { ProgressRing } from "../common/progress/ProgressRing";
import type { SampleItem } from "./useSampleItems";

const OUTER_DIAMETER = 164;
const DIAMETER_STEP = 40;
const OUTER_PARTIAL_PROGRESS = 0.8;
const PARTIAL_PROGRESS_STEP = 0.22;

/** The app's mark with one ring per item. A ring closes when its item is done. */
export function SampleRings({ items }: { items: SampleItem[] }) {
  const { colors, hues, ringStrokeWidth } = useTheme();
  const isComplete = items.every(({ isDone }) => isDone);

  return (
    <View
      aria-hidden
      className="h-48 w-48 items-center justify-center rounded-full border border-divider bg-surface"
    >
      {items.map(({ id, hue, isDone }, index) => (
        <View key={id} className="absolute">
          <ProgressRing
            progress={isDone ? 1 : OUTER_PARTIAL_PROGRESS - index * PARTIAL_PROGRESS_STEP}
            size={OUTER_DIAMETER - index * DIAMETER_STEP}
            strokeWidth={ringStrokeWidth + 7}
            color={index === 0 ? colors.accent : hues[hue].solid}
            trackColor={hues[hue].tint}
          />
        </View>
      ))}
      {isComplete && <DoneMark hue="green" size={40} isAnimated />}
      {isComplete && <CelebrationBurst radius={140} />}
    </View>
  );
}
