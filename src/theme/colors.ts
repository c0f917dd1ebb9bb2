import { useColorScheme } from "react-native";

const palette = {
  navy: "#17223B",
  blue: "#9DC2E0",
  ivory: "#F6F1E9",
  paper: "#FFFDF9",
  gold: "#DDBB72",
} as const;

export const lightColors = {
  page: palette.ivory,
  card: palette.paper,
  tile: "#EBE3D7",
  divider: "#E4DBCD",
  text: palette.navy,
  mutedText: "#4B586B",
  gold: "#77591A",
  link: "#2B5C83",
  danger: "#963C3C",
  dangerFill: "#F6E3DF",
  controlBorder: "#74797F",
  primary: palette.blue,
  onPrimary: palette.navy,
  selected: "#DCE9F4",
  highlight: "#F4DFA3",
  /** The current match among several; text on it uses `onPrimary`. */
  activeHighlight: "#EFC45A",
  scrim: "rgba(23, 34, 59, 0.45)",
  shadow: "rgba(23, 34, 59, 0.06)",
  schoolTint: "#DFE7F5",
  homeTint: "#F3E3D0",
  familyTint: "#F5E0E0",
  healthTint: "#DDEBDF",
  workTint: "#E1E4EA",
  moneyTint: "#F2E8C6",
  ideasTint: "#E9E2F2",
};

export type ColorToken = keyof typeof lightColors;
export type ThemeColors = Record<ColorToken, string>;

export const darkColors: ThemeColors = {
  page: "#121826",
  card: "#1C2436",
  tile: "#283248",
  divider: "#2C374F",
  text: "#F1ECE3",
  mutedText: "#B4BCC9",
  gold: palette.gold,
  link: "#9CC4E4",
  danger: "#EFA3A0",
  dangerFill: "#3F2A35",
  controlBorder: "#8690A1",
  primary: palette.blue,
  onPrimary: palette.navy,
  selected: "#2B4460",
  highlight: "#5A4718",
  activeHighlight: palette.gold,
  scrim: "rgba(5, 8, 15, 0.65)",
  shadow: "rgba(0, 0, 0, 0.25)",
  schoolTint: "#283A5A",
  homeTint: "#43362C",
  familyTint: "#452F3C",
  healthTint: "#25403C",
  workTint: "#323B4F",
  moneyTint: "#403A26",
  ideasTint: "#383356",
};

export function useThemeColors(): ThemeColors {
  return useColorScheme() === "dark" ? darkColors : lightColors;
}
