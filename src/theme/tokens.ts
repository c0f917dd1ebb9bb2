import type { TextStyle } from "react-native";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 48;
export const TABLET_MIN_WIDTH = 768;
export const MAX_CONTENT_WIDTH = 640;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;

export const SERIF_FONT_FAMILY = "Newsreader_500Medium";

export const typography = {
  title: { fontFamily: SERIF_FONT_FAMILY, fontSize: 30, lineHeight: 38, letterSpacing: -0.4 },
  subtitle: { fontFamily: SERIF_FONT_FAMILY, fontSize: 23, lineHeight: 30, letterSpacing: -0.2 },
  heading: { fontFamily: SERIF_FONT_FAMILY, fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontWeight: "600" },
  secondary: { fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  metadata: { fontSize: 13, lineHeight: 18 },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "600",
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
  timer: { fontSize: 56, lineHeight: 66, fontWeight: "300", fontVariant: ["tabular-nums"] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
