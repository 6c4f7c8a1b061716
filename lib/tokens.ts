import type { TextStyle } from "react-native";

export const palette = {
  page: "#F7F6F3",
  card: "#FFFFFF",
  inset: "#F0EEEB",
  marked: "#FFFBEB",
  markedEdge: "#FDE68A",
  edge: "#E7E5E4",
  buttonEdge: "#CFCAC4",
  inputEdge: "#8F8880",
  ink: "#1C1917",
  second: "#57534E",
  hint: "#6F6862",
  action: "#0B7A5C",
  danger: "#BE123C",
  onDark: "#FFFFFF",
  actionOnDark: "#6EE7B7",
  warning: "#D97706",
  backdrop: "rgba(28, 25, 23, 0.45)",
} as const;

/** Pairs of text and ground, each with a contrast of at least 4.5. */
export const tones = {
  waiting: { ink: "#92400E", background: "#FEF3C7" },
  returned: { ink: "#9A3412", background: "#FFEDD5" },
  good: { ink: palette.action, background: "#EAFAF3" },
  moving: { ink: "#1D4ED8", background: "#EFF6FF" },
  bad: { ink: palette.danger, background: "#FFF1F2" },
  quiet: { ink: palette.second, background: palette.inset },
} as const;

export type Tone = keyof typeof tones;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

export const corners = { card: 16, input: 8, round: 999 } as const;

export const sizes = { touch: 44, control: 48, column: 640 } as const;

const typefaces = {
  serif: "Newsreader_500Medium",
  plain: "HankenGrotesk_400Regular",
  bold: "HankenGrotesk_600SemiBold",
} as const;

// Lines are tall enough for the marks above and below Indian scripts. Only the serif has a rupee sign.
export const textStyles = {
  display: { fontFamily: typefaces.serif, fontSize: 34, lineHeight: 44 },
  title: { fontFamily: typefaces.serif, fontSize: 28, lineHeight: 38 },
  heading: { fontFamily: typefaces.serif, fontSize: 22, lineHeight: 31 },
  // The offset aligns the serif's baseline with that of the label beside it.
  amount: { fontFamily: typefaces.serif, fontSize: 17, lineHeight: 22, top: 2 },
  lead: { fontFamily: typefaces.bold, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: typefaces.bold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: typefaces.plain, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: typefaces.bold, fontSize: 13, lineHeight: 19 },
  detail: { fontFamily: typefaces.plain, fontSize: 13, lineHeight: 19, color: palette.second },
  fine: { fontFamily: typefaces.plain, fontSize: 12, lineHeight: 18, color: palette.hint },
  badge: { fontFamily: typefaces.bold, fontSize: 12, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

/** How far the system's text size can enlarge text. Large styles grow less, as in iOS's and Android's own type scales. */
export const maxFontScales: Partial<Record<keyof typeof textStyles, number>> = {
  display: 1.25,
  title: 1.35,
  heading: 1.6,
};

export const DEFAULT_MAX_FONT_SCALE = 2;

/** For the text in a screen's header, which does not scroll away. */
export const HEADER_MAX_FONT_SCALE = 1.25;
