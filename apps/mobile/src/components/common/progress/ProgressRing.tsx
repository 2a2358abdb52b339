import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type ProgressRingProps = {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
  color: string;
  trackColor: string;
  /** Shown in the centre. */
  children?: ReactNode;
};

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color,
  trackColor,
  children,
}: ProgressRingProps) {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, fill: "none", strokeWidth };

  const animatedProgress = useSharedValue(progress);
  useEffect(() => animatedProgress.set(withTiming(progress)), [animatedProgress, progress]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
    // An arc of length 0 would still draw its round cap.
    strokeOpacity: animatedProgress.get() > 0 ? 1 : 0,
  }));

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size} style={{ position: "absolute" }}>
        <Circle {...circleProps} stroke={trackColor} />
        <AnimatedCircle
          {...circleProps}
          animatedProps={arcProps}
          stroke={color}
          strokeDasharray={circumference}
          strokeLinecap="round"
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      {children}
    </View>
  );
}
