import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFormats } from "@/hooks/use-formats";
import { parseDate } from "@/logic/dates";
import { ThemedText } from "./ui/ThemedText";

interface DateBadgeProps {
  date: string;
  isMuted?: boolean;
}

/** The day above the month, for the start of an occasion's row. */
export function DateBadge({ date, isMuted = false }: DateBadgeProps): ReactNode {
  const { formatShortMonth } = useFormats();
  return (
    <View style={styles.badge}>
      <ThemedText variant="title">{parseDate(date).day}</ThemedText>
      <ThemedText variant="smallStrong" color={isMuted ? "textSecondary" : "occasion"}>
        {formatShortMonth(date)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 40, alignItems: "center" },
});
