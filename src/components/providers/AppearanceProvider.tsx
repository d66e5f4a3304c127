import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";
import { useAppearance } from "@/hooks/use-appearance";
import { useServices } from "@/hooks/use-services";
import { ColorSchemeContext } from "@/theme/use-theme";

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { setSystemColorScheme } = useServices();
  const [appearance] = useAppearance();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = appearance === "system" ? systemScheme : appearance;

  useEffect(() => {
    setSystemColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance, setSystemColorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      {children}
    </ColorSchemeContext>
  );
}
