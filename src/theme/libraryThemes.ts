import { DefaultTheme, type Theme } from "@react-navigation/native";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { darkColors, lightColors, type ThemeColors } from "./colors";

export function buildPaperTheme(colors: ThemeColors): MD3Theme {
  const isDark = colors === darkColors;
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const inverseColors = isDark ? lightColors : darkColors;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.link,
      onPrimary: colors.card,
      primaryContainer: colors.primary,
      onPrimaryContainer: colors.onPrimary,
      secondary: colors.link,
      secondaryContainer: colors.selected,
      onSecondaryContainer: colors.text,
      tertiary: colors.gold,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.tile,
      onSurfaceVariant: colors.mutedText,
      outline: colors.controlBorder,
      outlineVariant: colors.divider,
      error: colors.danger,
      inverseSurface: inverseColors.card,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.link,
      backdrop: colors.scrim,
      elevation: {
        level0: "transparent",
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}

export function buildNavigationTheme(colors: ThemeColors): Theme {
  return {
    dark: colors === darkColors,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.link,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: colors.gold,
    },
  };
}
