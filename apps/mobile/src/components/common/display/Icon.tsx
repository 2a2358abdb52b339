import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { useTheme } from "../../../theme/ThemeScope";
import type { ColorToken } from "../../../theme/theme";

type IconProps = {
  icon: LucideIcon;
  size?: number;
  tone?: ColorToken;
  /** Takes precedence over `tone`. */
  hue?: Hue;
  strokeWidth?: number;
};

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  tone = "text",
  hue,
  strokeWidth = 2,
}: IconProps) {
  const { colors, hues } = useTheme();
  const color = hue ? hues[hue].solid : colors[tone];
  return (
    <Glyph
      aria-hidden
      color={color}
      size={size}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
});
