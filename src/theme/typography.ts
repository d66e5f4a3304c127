import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { SpaceGrotesk_600SemiBold } from "@expo-google-fonts/space-grotesk/600SemiBold";
import type { TextStyle } from "react-native";

export const FONT_SOURCES = {
  ...Ionicons.font,
  Inter_400Regular,
  Inter_600SemiBold,
  SpaceGrotesk_600SemiBold,
};

const REGULAR_FONT = "Inter_400Regular";
const SEMIBOLD_FONT = "Inter_600SemiBold";
const HEADING_FONT = "SpaceGrotesk_600SemiBold";

export const TEXT_STYLES = {
  hero: { fontFamily: HEADING_FONT, fontSize: 40, lineHeight: 46 },
  largeTitle: { fontFamily: HEADING_FONT, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: HEADING_FONT, fontSize: 20, lineHeight: 25 },
  sectionTitle: {
    fontFamily: HEADING_FONT,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
  body: { fontFamily: REGULAR_FONT, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: SEMIBOLD_FONT, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: REGULAR_FONT, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: SEMIBOLD_FONT, fontSize: 14, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Headings grow less than body text, as they do in both platforms' own type scales. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  hero: 1.1,
  largeTitle: 1.3,
  title: 1.6,
  sectionTitle: 1.6,
  body: 2,
  bodyStrong: 2,
  small: 2,
  smallStrong: 2,
};
