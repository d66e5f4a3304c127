import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getInitials } from "@/logic/names";
import { AVATAR_COLORS, type ColorName } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { ThemedText } from "./ThemedText";

interface AvatarProps {
  name: string;
  /** Selects the background colour, which therefore survives a change of name. */
  colorKey: string;
  size?: number;
  ringColor?: ColorName;
}

function getAvatarColor(colorKey: string): string | undefined {
  const checksum = [...colorKey].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

/** Decorative: the surrounding row states the name and the meaning of the ring. */
export function Avatar({ name, colorKey, size = 44, ringColor }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: getAvatarColor(colorKey) },
      ]}
    >
      {ringColor && <View style={[styles.ring, { borderColor: colors[ringColor] }]} />}
      <ThemedText
        variant="title"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
  ring: { position: "absolute", inset: -4, borderRadius: RADIUS.round, borderWidth: 2 },
});
