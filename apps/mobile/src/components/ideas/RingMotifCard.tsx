import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useTheme } from "../../theme/ThemeScope";

const RING_RADII = [47, 32, 17];
/** The fraction of the motif that the card's top and right edges clip. */
const CLIPPED_FRACTION = 0.28;

type RingMotifCardProps = { hue: Hue; motifSize: number; className: string; children: ReactNode };

/** A card in the tint of `hue`, with three concentric rings in its top right corner. */
export function RingMotifCard({ hue, motifSize, className, children }: RingMotifCardProps) {
  const { hues, ringStrokeWidth } = useTheme();
  const offset = -motifSize * CLIPPED_FRACTION;

  return (
    <View
      className={`overflow-hidden rounded-card ${className}`}
      style={{ backgroundColor: hues[hue].tint }}
    >
      <View className="absolute" style={{ top: offset, right: offset }}>
        <Svg aria-hidden width={motifSize} height={motifSize} viewBox="0 0 100 100">
          {RING_RADII.map((radius) => (
            <Circle
              key={radius}
              cx={50}
              cy={50}
              r={radius}
              fill="none"
              stroke={hues[hue].solid}
              strokeOpacity={0.2}
              strokeWidth={ringStrokeWidth}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}
