import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { useTheme } from "../../theme/ThemeScope";
import { IllustrationCanvas } from "./IllustrationCanvas";
import { Shape } from "./Shape";

const CELL_PITCH = 18;
const MAX_LEVEL = 4;

/** Each digit is the intensity of one cell, from 0 to `MAX_LEVEL`. */
const HEAT_MAP_ROWS = [
  "0101201",
  "1210122",
  "2021321",
  "1323032",
  "3242321",
  "2430343",
  "4324424",
  "3443344",
  "4434000",
];

const HEAT_MAP_CELLS = HEAT_MAP_ROWS.flatMap((row, rowIndex) =>
  Array.from(row, (level, columnIndex) => ({
    x: columnIndex * CELL_PITCH,
    y: rowIndex * CELL_PITCH,
    opacity: Math.max(Number(level) / MAX_LEVEL, 0.1),
  })),
);

/** A phone that shows a heat map, behind a shield. */
export function PhoneIllustration() {
  const { colors, hues, ringStrokeWidth } = useTheme();

  return (
    <IllustrationCanvas height={350}>
      <Circle cx={180} cy={172} r={162} fill={hues.violet.tint} />
      <Shape name="crescent" x={298} y={66} fill={colors.accent} scale={1.2} />
      <Shape name="sparkle" x={54} y={64} fill={colors.accent} />
      <Shape name="sparkle" x={52} y={160} fill={hues.violet.solid} scale={0.7} />
      <Shape name="sparkle" x={306} y={140} fill={hues.rose.solid} scale={0.7} />
      <Ellipse cx={180} cy={332} rx={132} ry={11} fill={colors.surfaceMuted} />
      <Shape name="leaf" x={116} y={328} fill={hues.teal.solid} angle={-28} scale={2.5} />
      <Shape name="leaf" x={116} y={328} fill={hues.green.solid} angle={-68} scale={1.9} />

      <G transform="rotate(-5 176 180)">
        <Rect
          x={98}
          y={32}
          width={156}
          height={294}
          rx={28}
          fill={colors.surface}
          stroke={hues.violet.solid}
          strokeWidth={ringStrokeWidth}
        />
        <Rect x={156} y={44} width={40} height={10} rx={5} fill={hues.violet.solid} />
        <Rect x={115} y={76} width={58} height={11} rx={5.5} fill={colors.textSecondary} />
        <Rect x={115} y={95} width={92} height={7} rx={3.5} fill={colors.border} />
        <G transform="translate(115 116)" fill={colors.accent}>
          {HEAT_MAP_CELLS.map((cell) => (
            <Rect key={`${cell.x},${cell.y}`} width={14} height={14} rx={4} {...cell} />
          ))}
        </G>
        <Rect x={152} y={310} width={48} height={5} rx={2.5} fill={colors.border} />
      </G>

      <G transform="translate(262 258) rotate(6)">
        <Path
          d="M0-66Q24-48 54-46V0Q54 48 0 70Q-54 48-54 0V-46Q-24-48 0-66Z"
          fill={hues.teal.solid}
          stroke={colors.surface}
          strokeWidth={6}
          strokeLinejoin="round"
        />
        <Path
          d="M-13-6V-16A13 13 0 0 1 13-16V-6"
          fill="none"
          stroke={colors.surface}
          strokeWidth={6}
        />
        <Rect x={-23} y={-9} width={46} height={38} rx={9} fill={colors.surface} />
        <Path d="M0 20C-18 9-7-4 0 5C7-4 18 9 0 20Z" fill={hues.rose.solid} />
      </G>
    </IllustrationCanvas>
  );
}
