import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { CardList } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { ThemedText } from "@/components/ui/ThemedText";
import { Touchable } from "@/components/ui/Touchable";
import { useFormats } from "@/hooks/use-formats";
import { useSettings } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { getLocalDate } from "@/logic/dates";
import type { Note } from "@/logic/records";
import { SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

interface NotesButtonProps {
  name: string;
  notes: readonly Note[];
}

/** Shows the number of notes, and opens them in a sheet. */
export function NotesButton({ name, notes }: NotesButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatFullDate } = useFormats();
  const { timezone } = useSettings();
  const sheet = useSheet();
  const title = t("giftIdeas.notes.title", { name });
  return (
    <>
      <Touchable
        aria-label={title}
        onPress={() => sheet.openSheet()}
        style={[styles.button, { borderColor: colors.border }]}
      >
        <Icon name="document-text-outline" color="link" />
        <ThemedText variant="smallStrong" color="link">
          {notes.length}
        </ThemedText>
      </Touchable>
      <BottomSheet isOpen={sheet.isOpen} onClose={sheet.closeSheet} title={title}>
        <CardList>
          {notes.map((note) => (
            <ListRow
              key={note.id}
              title={note.body}
              subtitle={formatFullDate(getLocalDate(Date.parse(note.created_at), timezone))}
              style={styles.note}
            />
          ))}
        </CardList>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACE.md },
  button: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.md,
    borderLeftWidth: 1,
  },
});
