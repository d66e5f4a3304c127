const DARK_COLORS = {
  background: "#0B0E1A",
  surface: "#141828",
  surfaceElevated: "#1D2235",
  text: "#E6E9F5",
  textSecondary: "#9AA2BF",
  border: "#2A3048",
  borderStrong: "#3C4568",
  accent: "#6C8CFF",
  textOnAccent: "#0A1330",
  link: "#8FA6FF",
  danger: "#FF7A7F",
  textOnDanger: "#1A0606",
  occasion: "#F08FB0",
  gift: "#E8C15C",
  call: "#45B98A",
  overdue: "#F0836C",
  // The countdown card, avatars and product images look the same in both modes.
  white: "#FFFFFF",
  textOnWhite: "#1A1F33",
  backdrop: "#000000",
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = "light" | "dark";

const LIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  background: "#EDF0F9",
  surface: "#FBFCFE",
  surfaceElevated: "#FFFFFF",
  text: "#1A1F33",
  textSecondary: "#515A78",
  border: "#D2D9EA",
  borderStrong: "#B4BFD8",
  accent: "#3355E6",
  textOnAccent: "#FFFFFF",
  link: "#2A46C7",
  danger: "#B21D22",
  textOnDanger: "#FFFFFF",
  occasion: "#A82650",
  gift: "#75590C",
  call: "#186A4C",
  overdue: "#A3341E",
};

export const COLORS: Record<ColorScheme, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

export const BACKGROUND_GRADIENTS = {
  dark: {
    topLeft: { color: "#3E52A8", opacity: 0.4 },
    topRight: { color: "#6A4FAE", opacity: 0.3 },
  },
  light: {
    topLeft: { color: "#9DAEEA", opacity: 0.5 },
    topRight: { color: "#C0A6E8", opacity: 0.4 },
  },
} as const;

export const COUNTDOWN_GRADIENT = ["#2F49C9", "#6A3FB8", "#A23A82"] as const;

export const AVATAR_COLORS = [
  "#3F5199",
  "#2F6E6E",
  "#6B4F91",
  "#915B3F",
  "#3A7549",
  "#913F5B",
  "#6E6E35",
  "#3F6B91",
] as const;

/** Appends an alpha channel to a #RRGGBB colour. `opacity` ranges from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, "0");
}
