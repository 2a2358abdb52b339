import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import { useMemo } from "react";
import { useTheme } from "../theme/ThemeScope";

/** The colours that React Navigation shows behind a screen, such as during a transition. */
export function useNavigationTheme(): NavigationTheme {
  const { colors, colorScheme } = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === "dark",
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, colorScheme],
  );
}
