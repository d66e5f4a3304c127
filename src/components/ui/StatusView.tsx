import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { SPACE } from "@/theme/metrics";
import { Icon, type IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { RingIllustration } from "./RingIllustration";
import { ThemedText } from "./ThemedText";

interface StatusViewProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An illustrated empty, offline, failed or finished state. Its parent must scroll. */
export function StatusView({ icon, title, message, children }: StatusViewProps): ReactNode {
  const diameter = useIsNarrowLayout() ? 128 : 180;
  return (
    <View style={styles.container}>
      <RingIllustration
        diameter={diameter}
        center={<Icon name={icon} color="accent" size={diameter * 0.3} />}
      >
        <IconCircle icon="gift" color="gift" size={diameter / 4} />
        <IconCircle icon="call" color="call" size={diameter / 4} />
        <IconCircle icon="balloon" color="occasion" size={diameter / 4} />
      </RingIllustration>
      <ThemedText variant="title" role="heading" align="center">
        {title}
      </ThemedText>
      {message !== undefined && (
        <ThemedText color="textSecondary" align="center">
          {message}
        </ThemedText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.xl,
  },
  actions: { alignItems: "center", gap: SPACE.sm, marginTop: SPACE.md },
});
