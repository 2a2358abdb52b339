import { describe, expect, test } from "vitest";
import tokens from "./tokens.json";

// WCAG 2.2 success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACE_TOKENS = ["background", "surface", "surfaceMuted"] as const;
const TEXT_TOKENS = ["text", "textSecondary", "accentText", "danger"] as const;
const TEXT_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => SURFACE_TOKENS.map((surface) => [text, surface] as const)),
  ["onAccent", "accent"],
  ["text", "missed"],
] as const;

function getRelativeLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Symmetric, so a pair also covers its inverse, such as the snackbar or the check of a full ring. */
function getContrastRatio(foreground: string, background: string): number {
  const luminances = [foreground, background].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ["#000000", 21],
  ["#767676", 4.54],
])("the contrast ratio of %s on white is %d", (color, expectedRatio) => {
  expect(getContrastRatio(color, "#FFFFFF")).toBeCloseTo(expectedRatio);
});

describe.each([
  ["playful", "light"],
  ["playful", "dark"],
  ["calm", "light"],
  ["calm", "dark"],
] as const)("%s %s", (look, colorScheme) => {
  const { hues, ...colors } = tokens[look][colorScheme];

  test.each(TEXT_PAIRS)("%s on %s has text contrast", (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(SURFACE_TOKENS)("outline on %s has graphic contrast", (background) => {
    expect(getContrastRatio(colors.outline, colors[background])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });

  describe.each(Object.entries(hues))("the hue %s", (_hue, { solid, tint }) => {
    test.each([
      ["solid on tint", solid, tint],
      ["solid on surface", solid, colors.surface],
      ["solid on background", solid, colors.background],
      ["text on tint", colors.text, tint],
      ["textSecondary on tint", colors.textSecondary, tint],
    ])("%s has text contrast", (_description, foreground, background) => {
      expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });
});
