import { MIN_PIN_LENGTH } from "@ringlet/domain/appLock/lockConfigSchema";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP = { duration: 55 };

/** One filled dot per digit. The number of empty dots does not reveal the stored PIN's length. */
export function PinDots({ digitCount, hasError }: { digitCount: number; hasError: boolean }) {
  const { t } = useTranslation("appLock");
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const dotIndexes = Array.from(
    { length: Math.max(digitCount, MIN_PIN_LENGTH) },
    (_, index) => index,
  );
  const emptyClassName = `bg-transparent ${hasError ? "border-danger" : "border-outline"}`;

  useEffect(() => {
    if (hasError) offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, SHAKE_STEP))));
  }, [hasError, offset]);

  return (
    <Animated.View style={shakeStyle}>
      <View
        accessible
        role="img"
        aria-label={t("pin.digitCount", { count: digitCount })}
        className="flex-row gap-4"
      >
        {dotIndexes.map((dotIndex) => (
          <View
            key={dotIndex}
            className={`h-4 w-4 rounded-full border-2 ${dotIndex < digitCount ? "border-primary bg-primary" : emptyClassName}`}
          />
        ))}
      </View>
    </Animated.View>
  );
}
