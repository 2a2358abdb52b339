import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import Check from "lucide-react-native/icons/check";
import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { useTheme } from "../../../theme/ThemeScope";
import { Icon } from "../display/Icon";

const SPRING_CONFIG = { duration: 350, dampingRatio: 0.5 };
const FADE_CONFIG = { duration: 180 };

type DoneMarkProps = { hue: Hue; size: number; isAnimated: boolean };

/** A filled circle with a check. When animated, it springs in for Playful and fades in for Calm. */
export function DoneMark({ hue, size, isAnimated }: DoneMarkProps) {
  const { hues, look } = useTheme();
  const isPlayful = look === "playful";
  const entrance = useSharedValue(isAnimated ? 0 : 1);

  useEffect(() => {
    entrance.set(isPlayful ? withSpring(1, SPRING_CONFIG) : withTiming(1, FADE_CONFIG));
  }, [entrance, isPlayful]);

  const entranceStyle = useAnimatedStyle(() => {
    const value = 0.5 + 0.5 * entrance.get();
    return { opacity: isPlayful ? 1 : value, transform: [{ scale: isPlayful ? value : 1 }] };
  });

  return (
    <Animated.View style={entranceStyle}>
      <View
        className="items-center justify-center rounded-full"
        style={{ width: size, height: size, backgroundColor: hues[hue].solid }}
      >
        <Icon icon={Check} tone="surface" size={0.58 * size} strokeWidth={2.75} />
      </View>
    </Animated.View>
  );
}
