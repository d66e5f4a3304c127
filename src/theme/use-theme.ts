import { createContext, useContext } from "react";
import { COLORS, type ColorScheme, type Colors } from "./colors";

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

export const ColorSchemeContext = createContext<ColorScheme>("dark");

export function useTheme(): Theme {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: COLORS[colorScheme] };
}
