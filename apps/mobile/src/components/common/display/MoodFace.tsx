import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import type { Mood } from "@ringlet/domain/checkIns/checkInSchema";
import { memo } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { useTheme } from "../../../theme/ThemeScope";

const OPEN_EYES_PATH =
  "M14.8 22.5a2.2 2.8 0 1 0 4.4 0a2.2 2.8 0 1 0-4.4 0zM28.8 22.5a2.2 2.8 0 1 0 4.4 0a2.2 2.8 0 1 0-4.4 0z";
const CHEEKS_PATH =
  "M7.5 28.5a3.4 2.4 0 1 0 6.8 0a3.4 2.4 0 1 0-6.8 0zM33.7 28.5a3.4 2.4 0 1 0 6.8 0a3.4 2.4 0 1 0-6.8 0z";
const CURL_PATH = "M26 2.4c-6 .6-7 8.6-2 8.6c2.6 0 3.4-2.4 2-3.6";

const MOOD_DRAWINGS: Record<Mood, { hue: Hue; strokePath: string; fillPath: string }> = {
  1: {
    hue: "violet",
    strokePath: "M13 23q4 1.8 7-1.8M28 21.2q3 3.6 7 1.8M18 35.5q6-7 12 0",
    fillPath: "M35.5 26.5q2.4 3.2 2.4 4.6a2.4 2.4 0 0 1-4.8 0q0-1.4 2.4-4.6z",
  },
  2: {
    hue: "blue",
    strokePath: "M13 17.6q3-.2 5-2.2M30 15.4q2 2 5 2.2M19.5 33.5q4.5-3.4 9 0",
    fillPath: OPEN_EYES_PATH,
  },
  3: { hue: "teal", strokePath: "M19.5 32h9", fillPath: OPEN_EYES_PATH },
  4: { hue: "green", strokePath: "M17.5 30q6.5 7 13 0", fillPath: OPEN_EYES_PATH },
  5: {
    hue: "amber",
    strokePath: "M13.5 22q3.5-5 7 0M27.5 22q3.5-5 7 0",
    fillPath: "M17.5 27.5h13q1.6 0 1.5 1.6c-1 11.2-15 11.2-16 0q-.1-1.6 1.5-1.6z",
  },
};

export function getMoodHue(mood: Mood): Hue {
  return MOOD_DRAWINGS[mood].hue;
}

type MoodFaceProps = { mood: Mood; size: number; isFilled?: boolean };

/** Decorative: the label is `moods.<mood>` in the `checkIns` namespace. */
export const MoodFace = memo(function MoodFace({ mood, size, isFilled = false }: MoodFaceProps) {
  const { hues, look } = useTheme();
  const { hue, strokePath, fillPath } = MOOD_DRAWINGS[mood];
  const { solid, tint } = hues[hue];
  const isPlayful = look === "playful";
  const featureColor = isFilled ? tint : solid;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Circle
        cx={24}
        cy={24}
        r={22}
        fill={isFilled ? solid : tint}
        stroke={solid}
        strokeWidth={isPlayful ? 2.4 : 1.2}
      />
      {isPlayful && <Path d={CHEEKS_PATH} fill={isFilled ? tint : hues.rose.solid} opacity={0.3} />}
      <Path d={fillPath} fill={featureColor} />
      <Path
        d={isPlayful ? strokePath + CURL_PATH : strokePath}
        fill="none"
        stroke={featureColor}
        strokeWidth={isPlayful ? 2.2 : 1.6}
        strokeLinecap="round"
      />
    </Svg>
  );
});
