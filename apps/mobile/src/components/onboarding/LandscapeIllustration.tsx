import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";
import { useTheme } from "../../theme/ThemeScope";
import { IllustrationCanvas } from "./IllustrationCanvas";
import { Shape } from "./Shape";

/** Hills under a morning sky, with `children` at the position of the sun. */
export function LandscapeIllustration({ children }: { children: ReactNode }) {
  const { colors, hues } = useTheme();

  return (
    <IllustrationCanvas height={264} overlay={children}>
      <Path d="M8 230V176A172 172 0 0 1 352 176V230Z" fill={hues.amber.tint} />
      <Circle cx={180} cy={132} r={112} fill={colors.accent} opacity={0.18} />
      <Shape name="cloud" x={52} y={104} fill={hues.blue.tint} scale={1.15} />
      <Shape name="cloud" x={312} y={70} fill={hues.blue.tint} scale={0.95} />
      <Shape name="sparkle" x={58} y={40} fill={colors.accent} />
      <Shape name="sparkle" x={318} y={132} fill={hues.rose.solid} scale={0.7} />
      <Shape name="sparkle" x={278} y={22} fill={hues.violet.solid} scale={0.6} />
      <Path d="M120 236Q260 168 352 198V240Q352 264 328 264H120Z" fill={hues.teal.tint} />
      <Path d="M8 196Q120 168 300 264H32Q8 264 8 240Z" fill={hues.green.tint} />
      <Shape name="leaf" x={48} y={206} fill={hues.green.solid} angle={-32} scale={0.85} />
      <Shape name="leaf" x={50} y={206} fill={hues.teal.solid} angle={24} scale={1.1} />
      <Shape name="leaf" x={312} y={210} fill={hues.teal.solid} angle={-26} scale={0.65} />
      <Shape name="leaf" x={314} y={210} fill={hues.green.solid} angle={28} scale={0.85} />
    </IllustrationCanvas>
  );
}
