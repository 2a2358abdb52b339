import type { Look } from "@ringlet/domain/appearance/appearanceSchema";
import { FONT_FAMILIES } from "./fonts";
import tokens from "./tokens.json";

export type ColorScheme = "light" | "dark";

export function createTheme(look: Look, colorScheme: ColorScheme) {
  const { radius, ringStrokeWidth } = tokens[look];
  const { hues, ...colors } = tokens[look][colorScheme];
  return { look, colorScheme, colors, hues, fonts: FONT_FAMILIES[look], radius, ringStrokeWidth };
}

export type Theme = ReturnType<typeof createTheme>;

export type ColorToken = keyof Theme["colors"];
