import type { Look } from "@ringlet/domain/appearance/appearanceSchema";
import { vars } from "nativewind";
import { createContext, type ReactNode, use, useMemo } from "react";
import { useColorScheme, View } from "react-native";
import { createTheme, type Theme } from "./theme";

const ThemeContext = createContext(createTheme("playful", "light"));

export function useTheme(): Theme {
  return use(ThemeContext);
}

type ThemeScopeProps = { look: Look; className?: string; children: ReactNode };

/** Applies `look`, in the system's colour scheme, to `useTheme` and to the Tailwind classes. */
export function ThemeScope({ look, className, children }: ThemeScopeProps) {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = useMemo(() => createTheme(look, colorScheme), [look, colorScheme]);
  const variables = useMemo(() => createVariables(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <View className={className} style={variables}>
        {children}
      </View>
    </ThemeContext>
  );
}

function createVariables({ colors, radius }: Theme) {
  return vars({
    "--background": colors.background,
    "--surface": colors.surface,
    "--muted": colors.surfaceMuted,
    "--divider": colors.border,
    "--outline": colors.outline,
    "--primary": colors.text,
    "--secondary": colors.textSecondary,
    "--accent": colors.accent,
    "--danger": colors.danger,
    "--radius-card": `${radius.card}px`,
    "--radius-control": `${radius.control}px`,
    "--radius-tile": `${radius.iconTile}px`,
  });
}
