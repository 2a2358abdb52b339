import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import Check from "lucide-react-native/icons/check";
import Animated, { css, useReducedMotion } from "react-native-reanimated";
import { useTheme } from "../../../theme/ThemeScope";
import { Icon } from "../display/Icon";
import { DeferredContent } from "../layout/DeferredContent";

const ANIMATIONS = css.create({
  playful: {
    animationDuration: 350,
    animationName: {
      "0%": { transform: [{ scale: 0.5 }] },
      "45%": { transform: [{ scale: 1.12 }] },
      "75%": { transform: [{ scale: 0.97 }] },
      "100%": { transform: [{ scale: 1 }] },
    },
  },
  calm: { animationDuration: 180, animationName: { from: { opacity: 0.5 }, to: { opacity: 1 } } },
});

type DoneMarkProps = { hue: Hue; size: number; isAnimated: boolean; isDone?: boolean };

/** A filled circle with a check, or only its outline while `isDone` is false. */
export function DoneMark({ hue, size, isAnimated, isDone = true }: DoneMarkProps) {
  const { colors, hues, look } = useTheme();
  const isMotionReduced = useReducedMotion();
  // The check has the colour of the empty circle, so it can stay mounted and a tap creates no view.
  const check = <Icon icon={Check} tone="surface" size={0.58 * size} strokeWidth={2.75} />;

  return (
    <Animated.View
      style={[
        {
          alignItems: "center",
          justifyContent: "center",
          width: size,
          height: size,
          borderRadius: size / 2,
          borderWidth: 2,
          borderColor: isDone ? hues[hue].solid : colors.outline,
          backgroundColor: isDone ? hues[hue].solid : colors.surface,
        },
        isDone && isAnimated && !isMotionReduced && ANIMATIONS[look],
      ]}
    >
      <DeferredContent fallback={isDone && check}>{check}</DeferredContent>
    </Animated.View>
  );
}
