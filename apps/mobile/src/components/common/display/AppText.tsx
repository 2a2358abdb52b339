import type { Ref } from "react";
import { Text, type TextProps } from "react-native";
import { useTheme } from "../../../theme/ThemeScope";
import type { ColorToken, Theme } from "../../../theme/theme";

type VariantStyle = { font: keyof Theme["fonts"]; className: string; maxScale?: number };

// Scaling is capped only for text that is already large or sits in a shape of fixed size.
const VARIANTS = {
  timer: { font: "title", className: "text-timer", maxScale: 1 },
  display: { font: "title", className: "text-display", maxScale: 1.4 },
  title: { font: "title", className: "text-title", maxScale: 1.6 },
  heading: { font: "title", className: "text-heading" },
  label: { font: "label", className: "text-body" },
  body: { font: "body", className: "text-body" },
  control: { font: "label", className: "text-control" },
  caption: { font: "body", className: "text-caption" },
  cell: { font: "label", className: "text-cell", maxScale: 1.25 },
  micro: { font: "label", className: "text-micro", maxScale: 1.2 },
} satisfies Record<string, VariantStyle>;

type AppTextProps = TextProps & {
  ref?: Ref<Text>;
  variant?: keyof typeof VARIANTS;
  tone?: ColorToken;
};

export function AppText({
  variant = "body",
  tone = "text",
  className = "",
  style,
  ...textProps
}: AppTextProps) {
  const { colors, fonts } = useTheme();
  const variantStyle: VariantStyle = VARIANTS[variant];

  return (
    <Text
      maxFontSizeMultiplier={variantStyle.maxScale}
      className={`${variantStyle.className} ${className}`}
      style={[{ color: colors[tone], fontFamily: fonts[variantStyle.font] }, style]}
      {...textProps}
    />
  );
}
