import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

const RIPPLE_COUNT = 2;
const RIPPLE_DURATION_MS = 1100;

/** The Calm look's celebration: on mount, a circle of diameter `size` expands and fades out. */
export function CelebrationRipple({ size, color }: { size: number; color: string }) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: RIPPLE_DURATION_MS }), RIPPLE_COUNT));
  }, [progress]);

  const rippleStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 1 + 0.4 * progress.get() }],
  }));

  return (
    <Animated.View aria-hidden style={[{ position: "absolute" }, rippleStyle]}>
      <View
        className="rounded-full border-2"
        style={{ width: size, height: size, borderColor: color }}
      />
    </Animated.View>
  );
}
