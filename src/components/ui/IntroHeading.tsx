import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/theme/metrics";
import { ThemedText } from "./ThemedText";

interface IntroHeadingProps {
  title: string;
  align?: "left" | "center";
  /** The sentence below the title. */
  children: ReactNode;
}

/** The large heading of a screen that asks for one thing. */
export function IntroHeading({ title, align, children }: IntroHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <ThemedText variant="largeTitle" role="heading" align={align}>
        {title}
      </ThemedText>
      <ThemedText color="textSecondary" align={align}>
        {children}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.sm },
});
