import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useTheme } from "../../../theme/ThemeScope";

const PARTICLE_COUNT = 12;
const PARTICLE_ANGLES = Array.from(
  { length: PARTICLE_COUNT },
  (_, index) => (2 * Math.PI * index) / PARTICLE_COUNT,
);

/** Emits particles from the centre of its parent, once, on mount. The Calm look shows nothing. */
export function CelebrationBurst({ radius }: { radius: number }) {
  const { hues, look } = useTheme();
  const progress = useSharedValue(0);
  const colors = Object.values(hues).map(({ solid }) => solid);

  useEffect(() => {
    progress.set(withTiming(1, { duration: 900, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  if (look === "calm") return null;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      {PARTICLE_ANGLES.map((angle, index) => (
        <Particle
          key={angle}
          angle={angle}
          radius={radius}
          color={colors[index % colors.length]}
          progress={progress}
        />
      ))}
    </View>
  );
}

type ParticleProps = {
  angle: number;
  radius: number;
  color: string | undefined;
  progress: SharedValue<number>;
};

function Particle({ angle, radius, color, progress }: ParticleProps) {
  const motionStyle = useAnimatedStyle(() => {
    const distance = radius * (0.5 + 0.5 * progress.get());
    return {
      opacity: 1 - progress.get() ** 4,
      transform: [
        { translateX: distance * Math.cos(angle) },
        { translateY: distance * Math.sin(angle) },
      ],
    };
  });

  return (
    <Animated.View style={[{ position: "absolute" }, motionStyle]}>
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
    </Animated.View>
  );
}
