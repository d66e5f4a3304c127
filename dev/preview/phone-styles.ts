import { Dimensions } from "react-native";
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from "@/theme/typography";
import { FONT_SCALE_KEY } from "./storage-keys";

// react-native-web ignores thumbColor while a switch is on.
const SWITCH_RULE = "div:has(> input[role=switch]) > div + div { background: white !important }";

function buildFontRule(selector: string, variant: TextVariant, fontScale: number): string {
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const scale = Math.min(fontScale, MAX_FONT_SCALES[variant]);
  return `${selector} { font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important }`;
}

function getVariantSelector(variant: TextVariant): string {
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return `[style*="${fontFamily}"][style*="font-size: ${fontSize}px"]`;
}

/** Makes up for what react-native-web lacks: the system's font scale and a switch's colour. */
export function applyPhoneStyles(): void {
  const fontScale = Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1);
  Dimensions.get("window").fontScale = fontScale;

  const variants = Object.keys(TEXT_STYLES) as TextVariant[];
  const styleElement = document.createElement("style");
  styleElement.textContent = [
    SWITCH_RULE,
    buildFontRule("input, textarea", "body", fontScale),
    ...variants.map((variant) => buildFontRule(getVariantSelector(variant), variant, fontScale)),
  ].join("\n");
  document.head.append(styleElement);
}
