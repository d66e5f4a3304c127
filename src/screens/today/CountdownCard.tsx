import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { GradientCard } from "@/components/ui/GradientCard";
import { Icon, type IconName } from "@/components/ui/Icon";
import { ThemedText } from "@/components/ui/ThemedText";
import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { findArrangedGift } from "@/logic/gift-occurrences";
import { listContactNotes } from "@/logic/notes";
import type { Occurrence } from "@/logic/occasions";
import type { Reminder } from "@/logic/reminders";
import { applyOpacity } from "@/theme/colors";
import { DURATION_MS, ICON_SIZE, RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { Confetti } from "./Confetti";
import { CountdownActions } from "./CountdownActions";
import { CountdownHeading } from "./CountdownHeading";

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.detail, { backgroundColor: applyOpacity(colors.backdrop, 0.18) }]}>
      <Icon name={icon} color="white" size={ICON_SIZE.small} />
      <ThemedText variant="small" color="white" numberOfLines={2} style={styles.detailText}>
        {text}
      </ThemedText>
    </View>
  );
}

interface CountdownCardProps {
  occurrence: Occurrence;
  onMarkDone: (reminder: Reminder) => void;
}

export function CountdownCard({ occurrence, onMarkDone }: CountdownCardProps): ReactNode {
  const { t } = useTranslation();
  const { notes, gifts } = useRecords();
  const isToday = occurrence.date === useToday();
  const [note] = listContactNotes(notes, occurrence.contact.id);
  const gift = findArrangedGift(gifts, occurrence);
  const giftTextKey = gift?.status === "given" ? "giftGiven" : "giftOrdered";
  return (
    <Animated.View entering={FadeIn.duration(DURATION_MS.long)}>
      <GradientCard testID="countdown-card" style={styles.card}>
        {isToday && <Confetti />}
        <CountdownHeading occurrence={occurrence} />
        {note && <DetailLine icon="document-text-outline" text={note.body} />}
        {gift && (
          <DetailLine
            icon="checkmark-circle"
            text={t(`today.countdown.${giftTextKey}`, { title: gift.title })}
          />
        )}
        <CountdownActions
          occurrence={occurrence}
          isToday={isToday}
          hasGift={gift !== undefined}
          onMarkDone={onMarkDone}
        />
      </GradientCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, overflow: "hidden" },
  detail: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
  },
  detailText: { flex: 1, minWidth: 0 },
});
