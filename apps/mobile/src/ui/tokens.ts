import { useColorScheme, type TextStyle, type ViewStyle } from "react-native";

/** A meaning that has a text color and a background tint. */
export type Tone = "muted" | "primary" | "success" | "warning" | "danger";

const LIGHT_COLORS = {
  canvas: "#F3F4F6",
  surface: "#FFFFFF",
  text: "#111827",
  muted: "#434B59",
  controlBorder: "#6B7280",
  divider: "#E2E5EA",
  primary: "#0B45A8",
  success: "#0B5A2E",
  warning: "#713F00",
  danger: "#9B1414",
  onFill: "#FFFFFF",
  /** The step of the brand mark, and filled stars. Never used for text. */
  accent: "#F5A81C",
  scrim: "#0E121899",
  tint: {
    muted: "#E7E9EE",
    primary: "#E3EDFD",
    success: "#DFF4E6",
    warning: "#FFEFCC",
    danger: "#FDE6E4",
  },
};

export type Colors = typeof LIGHT_COLORS;

const DARK_COLORS: Colors = {
  canvas: "#0E1218",
  surface: "#1A202A",
  text: "#F3F5F8",
  muted: "#B7C0CD",
  controlBorder: "#7C8798",
  divider: "#2A3240",
  primary: "#8DBBFF",
  success: "#6FD99A",
  warning: "#FFC65C",
  danger: "#FF9F97",
  onFill: "#0E1218",
  accent: "#FFC65C",
  scrim: "#000000B3",
  tint: {
    muted: "#272E3B",
    primary: "#1A2C4B",
    success: "#143223",
    warning: "#382A0E",
    danger: "#3E1D1E",
  },
};

export function useColors(): Colors {
  return useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
}

export const SPACING = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
};
export type Spacing = keyof typeof SPACING;

export const RADIUS = { small: 6, control: 10, card: 14, round: 999 };

export const TOUCH_TARGET = 48;
export const MAIN_ACTION_HEIGHT = 56;

export const DISABLED_OPACITY = 0.35;

/** Centers content in a column on wide screens. */
export const CONTENT_COLUMN = {
  width: "100%",
  maxWidth: 640,
  alignSelf: "center",
} satisfies ViewStyle;

export const FONTS = {
  medium: "Barlow_500Medium",
  semiBold: "Barlow_600SemiBold",
  bold: "Barlow_700Bold",
};

export const TYPOGRAPHY = {
  amount: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 25 },
  body: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 23 },
  secondary: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
