import { View } from "react-native";
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { useTheme } from "../../theme/ThemeScope";
import { CANVAS_WIDTH, IllustrationCanvas } from "./IllustrationCanvas";
import { SectionBadge } from "./SectionBadge";
import { Shape } from "./Shape";

const CANVAS_HEIGHT = 450;
const ENTRANCE_INTERVAL_MS = 90;

/** Each stem ends at `x`, `y`, the centre of its section's badge. */
const BRANCHES = [
  { section: "habits", progress: 0.8, x: 62, y: 262, stem: "M180 345Q160 280 62 255" },
  { section: "rooms", progress: 0.65, x: 298, y: 250, stem: "M180 330Q205 270 298 243" },
  { section: "focus", progress: 0.4, x: 72, y: 132, stem: "M178 255Q160 165 72 122" },
  { section: "wins", progress: 0.55, x: 290, y: 120, stem: "M180 235Q205 150 290 110" },
  { section: "goals", progress: 0.7, x: 180, y: 56, stem: "M180 365C172 280 186 200 180 108" },
] as const;

const LEAVES = [
  { x: 146, y: 294, angle: 4, scale: 0.85 },
  { x: 150, y: 298, angle: -112, scale: 0.9 },
  { x: 216, y: 284, angle: -2, scale: 0.8 },
  { x: 210, y: 289, angle: 108, scale: 1 },
  { x: 144, y: 179, angle: 2, scale: 0.85 },
  { x: 158, y: 201, angle: -98, scale: 1.05 },
  { x: 220, y: 163, angle: -4, scale: 0.8 },
  { x: 203, y: 184, angle: 92, scale: 1.05 },
];

/** A potted plant whose flowers are the app's sections. */
export function PlantIllustration() {
  const { colors, hues, ringStrokeWidth } = useTheme();
  const badges = BRANCHES.map(({ section, progress, x, y }, index) => (
    <View
      key={section}
      className="absolute -mt-12 -ml-12 h-24 w-24"
      style={{ left: `${(100 * x) / CANVAS_WIDTH}%`, top: `${(100 * y) / CANVAS_HEIGHT}%` }}
    >
      <SectionBadge section={section} progress={progress} delayMs={index * ENTRANCE_INTERVAL_MS} />
    </View>
  ));

  return (
    <IllustrationCanvas height={CANVAS_HEIGHT} overlay={badges}>
      <Circle cx={180} cy={212} r={168} fill={hues.green.tint} />
      <Shape name="sparkle" x={92} y={36} fill={colors.accent} />
      <Shape name="sparkle" x={274} y={34} fill={hues.blue.solid} scale={0.6} />
      <Shape name="sparkle" x={52} y={372} fill={hues.rose.solid} scale={0.7} />
      <Shape name="sparkle" x={304} y={366} fill={colors.accent} scale={1.1} />
      <G fill="none" stroke={hues.green.solid} strokeWidth={ringStrokeWidth} strokeLinecap="round">
        {BRANCHES.map(({ section, stem }) => (
          <Path key={section} d={stem} />
        ))}
      </G>
      {LEAVES.map((leaf, index) => (
        <Shape
          key={leaf.y}
          name="leaf"
          fill={hues[index % 2 === 0 ? "teal" : "green"].solid}
          {...leaf}
        />
      ))}
      <Ellipse cx={180} cy={440} rx={84} ry={8} fill={colors.surfaceMuted} />
      <Path d="M130 372H230L221 426Q219 440 205 440H155Q141 440 139 426Z" fill={colors.accent} />
      <Path d="M130 372H230L228 385H132Z" fill={colors.onAccent} opacity={0.14} />
      <Rect x={120} y={354} width={120} height={25} rx={10} fill={colors.accent} />
      <Path
        d="M158 404Q163 397 168 404M192 404Q197 397 202 404M171 415Q180 424 189 415"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </IllustrationCanvas>
  );
}
