import type { MoodContent, WidgetContent } from "@ringlet/i18n/describeWidgetDay";
import { CHEEKS_PATH, CURL_PATH, MOOD_DRAWINGS } from "../../theme/moodDrawings";
import type { Theme } from "../../theme/theme";

// The widget cannot host react-native-svg, so its drawings are SVG text in a 48 × 48 view box.

const CHECK_PATH = "M15 25l6 6l12-13";
const SUN_PATH =
  "M20 24a4 4 0 1 0 8 0a4 4 0 1 0-8 0M24 14v2M24 32v2M14 24h2M32 24h2M17 17l1.4 1.4M29.6 29.6l1.4 1.4M17 31l1.4-1.4M29.6 18.4l1.4-1.4";
const NOTICE_PATHS: Record<WidgetContent["notice"]["type"], string> = {
  allDone: CHECK_PATH,
  empty: SUN_PATH,
  locked: "M17 23h14v9h-14zM20 23v-4a4 4 0 0 1 8 0v4",
  unavailable: SUN_PATH,
};

export function createSvg(shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">${shapes}</svg>`;
}

function drawStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawCircle(fillColor: string, strokeColor: string, strokeWidth: number): string {
  return `<circle cx="24" cy="24" r="21" fill="${fillColor}" stroke="${strokeColor}" stroke-width="${strokeWidth}"/>`;
}

export function drawDoneMark(color: string, { colors }: Theme): string {
  return drawCircle(color, color, 3) + drawStroke(CHECK_PATH, colors.surface, 4.5);
}

/** `progress` is from 0 to 1. */
export function drawRing(progress: number, color: string, trackColor: string, theme: Theme) {
  const strokeWidth = theme.ringStrokeWidth + 1;
  if (progress === 1) return drawCircle("none", color, strokeWidth);
  const track = drawCircle("none", trackColor, strokeWidth);
  if (progress === 0) return track;
  const angle = 2 * Math.PI * progress;
  const endPoint = [24 + 21 * Math.sin(angle), 24 - 21 * Math.cos(angle)];
  const arcPath = `M24 3A21 21 0 ${progress > 0.5 ? 1 : 0} 1 ${endPoint.join(" ")}`;
  return track + drawStroke(arcPath, color, strokeWidth);
}

export function drawDayRing({ doneCount, totalCount }: WidgetContent, theme: Theme): string {
  const { accent, border } = theme.colors;
  return drawRing(doneCount / Math.max(totalCount, 1), accent, border, theme);
}

export function drawNoticeIcon({ notice }: WidgetContent, { colors }: Theme): string {
  return drawStroke(NOTICE_PATHS[notice.type], colors.accentText, 2);
}

export function drawChevron({ colors }: Theme): string {
  return drawStroke("M20 15l9 9l-9 9", colors.textSecondary, 3);
}

export function drawMoodFace({ mood, isSelected }: MoodContent, theme: Theme): string {
  const { hue, strokePath, fillPath } = MOOD_DRAWINGS[mood];
  const { solid, tint } = theme.hues[hue];
  const isPlayful = theme.look === "playful";
  const featureColor = isSelected ? tint : solid;
  const cheekColor = isSelected ? tint : theme.hues.rose.solid;
  const badge = drawDoneMark(theme.colors.text, theme);
  return [
    drawCircle(isSelected ? solid : tint, solid, isPlayful ? 2.4 : 1.2),
    isPlayful ? `<path d="${CHEEKS_PATH}" fill="${cheekColor}" fill-opacity="0.3"/>` : "",
    `<path d="${fillPath}" fill="${featureColor}"/>`,
    drawStroke(isPlayful ? strokePath + CURL_PATH : strokePath, featureColor, 2),
    isSelected ? `<g transform="translate(30 0) scale(0.375)">${badge}</g>` : "",
  ].join("");
}
