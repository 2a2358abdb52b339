import type { Mood } from "@ringlet/domain/checkIns/checkInSchema";
import { memo } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { CHEEKS_PATH, CURL_PATH, MOOD_DRAWINGS } from "../../../theme/moodDrawings";
import { useTheme } from "../../../theme/ThemeScope";

type MoodFaceProps = { mood: Mood; size: number; isDimmed?: boolean };

/** Decorative: the label is `moods.<mood>` in the `checkIns` namespace. */
export const MoodFace = memo(function MoodFace({ mood, size, isDimmed = false }: MoodFaceProps) {
  const { colorScheme, hues, look } = useTheme();
  const { hue, strokePath, fillPath } = MOOD_DRAWINGS[mood];
  const { solid, tint } = hues[hue];
  const isPlayful = look === "playful";
  // The features take the darker colour of the hue in both schemes.
  const [faceColor, featureColor] = colorScheme === "dark" ? [solid, tint] : [tint, solid];

  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 48 48"
      style={{ opacity: isDimmed ? 0.65 : 1 }}
    >
      <Circle
        cx={24}
        cy={24}
        r={22}
        fill={faceColor}
        stroke={solid}
        strokeWidth={isPlayful ? 2.4 : 1.4}
      />
      <Path
        d={CHEEKS_PATH}
        fill={isPlayful ? hues.rose.solid : featureColor}
        opacity={isPlayful ? 0.35 : 0.14}
      />
      <Path d={fillPath} fill={featureColor} />
      <Path
        d={isPlayful ? strokePath + CURL_PATH : strokePath}
        fill="none"
        stroke={featureColor}
        strokeWidth={isPlayful ? 2.2 : 1.8}
        strokeLinecap="round"
      />
    </Svg>
  );
});
