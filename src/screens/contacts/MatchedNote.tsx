import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ThemedText } from "@/components/ui/ThemedText";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { getNoteExcerpt } from "@/logic/search";
import { applyOpacity } from "@/theme/colors";
import { RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

const AVATAR_COLUMN_WIDTH = 56;

interface MatchedNoteProps {
  body: string;
  contactName: string;
  query: string;
}

export function MatchedNote({ body, contactName, query }: MatchedNoteProps): ReactNode {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const { prefix, match, suffix } = getNoteExcerpt(body, contactName, query);
  return (
    <View
      style={[
        styles.note,
        isNarrow && styles.fullWidth,
        { backgroundColor: applyOpacity(colors.accent, 0.1) },
      ]}
    >
      <ThemedText variant="small" numberOfLines={3}>
        {prefix}
        <ThemedText variant="smallStrong" color="link">
          {match}
        </ThemedText>
        {suffix}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    marginTop: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
  },
  fullWidth: { marginLeft: -AVATAR_COLUMN_WIDTH },
});
