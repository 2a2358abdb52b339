const path = require("node:path");
const { spacing } = require("tailwindcss/defaultTheme");

const POINTS_PER_SPACING_STEP = 4;

/** Spacing is in points, so that only text follows the text size setting. */
const pointSpacing = Object.fromEntries(
  Object.keys(spacing)
    .filter((step) => step !== "px")
    .map((step) => [step, `${step * POINTS_PER_SPACING_STEP}px`]),
);

/** Each sets variables on every view, and some crash NativeWind when a class is added after mount. */
const DISABLED_PLUGINS = [
  "backdropFilter",
  "borderSpacing",
  "boxShadow",
  "contain",
  "filter",
  "fontVariantNumeric",
  "gradientColorStops",
  "preflight",
  "ringWidth",
  "scrollSnapType",
  "touchAction",
  "transform",
];

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  // The variables come from src/theme/ThemeScope.tsx, so no `dark:` class is needed.
  darkMode: "class",
  corePlugins: Object.fromEntries(DISABLED_PLUGINS.map((name) => [name, false])),
  theme: {
    spacing: { ...pointSpacing, px: "1px" },
    colors: {
      transparent: "transparent",
      scrim: "#00000080",
      background: "var(--background)",
      surface: "var(--surface)",
      muted: "var(--muted)",
      divider: "var(--divider)",
      outline: "var(--outline)",
      primary: "var(--primary)",
      secondary: "var(--secondary)",
      accent: "var(--accent)",
      danger: "var(--danger)",
    },
    // Sizes in px belong to the text variants whose scaling is capped.
    fontSize: {
      timer: ["64px", "80px"],
      display: ["30px", "38px"],
      title: ["24px", "32px"],
      heading: ["1.125rem", "1.5rem"],
      body: ["1rem", "1.375rem"],
      control: ["0.9375rem", "1.25rem"],
      caption: ["0.875rem", "1.25rem"],
      cell: ["15px", "20px"],
      micro: ["12px", "16px"],
    },
    extend: {
      borderRadius: {
        card: "var(--radius-card)",
        control: "var(--radius-control)",
        tile: "var(--radius-tile)",
        field: "12px",
      },
      maxWidth: { content: "768px" },
    },
  },
};
