import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import { Fragment } from "react";
import Svg, { Circle } from "react-native-svg";
import { useTheme } from "../../../theme/ThemeScope";

const RINGS: { radius: number; progress: number; hue: Hue }[] = [
  { radius: 44, progress: 0.78, hue: "amber" },
  { radius: 31, progress: 0.62, hue: "rose" },
  { radius: 18, progress: 0.42, hue: "teal" },
];

/** Ringlet's mark: three concentric progress rings. */
export function RingMark({ size, isComplete = false }: { size: number; isComplete?: boolean }) {
  const { colors, hues, ringStrokeWidth } = useTheme();
  const circleProps = { cx: 50, cy: 50, fill: "none", strokeWidth: 2 * ringStrokeWidth };

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {RINGS.map(({ radius, progress, hue }, index) => {
        const circumference = 2 * Math.PI * radius;
        return (
          <Fragment key={hue}>
            <Circle {...circleProps} r={radius} stroke={hues[hue].tint} />
            <Circle
              {...circleProps}
              r={radius}
              stroke={index === 0 ? colors.accent : hues[hue].solid}
              strokeDasharray={[circumference * (isComplete ? 1 : progress), circumference]}
              strokeLinecap="round"
              transform="rotate(-90 50 50)"
            />
          </Fragment>
        );
      })}
    </Svg>
  );
}
