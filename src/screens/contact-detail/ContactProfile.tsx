import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ContactAvatar } from "@/components/ContactAvatar";
import { ThemedText } from "@/components/ui/ThemedText";
import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { formatRelationLine } from "@/i18n/relation-line";
import { getCallCycle } from "@/logic/calls";
import type { Contact } from "@/logic/records";
import { SPACE } from "@/theme/metrics";
import { NextOccasionBadge } from "./NextOccasionBadge";

const MAX_LARGE_NAME_LENGTH = 32;

export function ContactProfile({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const callCycle = getCallCycle(contact, useRecords(), useToday());
  const interests = contact.interests.map((interest) => t(`labels.interest.${interest}`));
  const summary = formatRelationLine(t, contact.relation, interests.join(", "));
  return (
    <View style={styles.profile}>
      <ContactAvatar contact={contact} callStatus={callCycle?.status} size={96} />
      <View style={styles.texts}>
        <ThemedText
          variant={contact.name.length > MAX_LARGE_NAME_LENGTH ? "title" : "largeTitle"}
          role="heading"
          align="center"
        >
          {contact.name}
        </ThemedText>
        {summary !== "" && (
          <ThemedText variant="small" color="textSecondary" align="center">
            {summary}
          </ThemedText>
        )}
      </View>
      {!contact.reminders_paused && <NextOccasionBadge contact={contact} />}
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: "center", gap: SPACE.sm, marginBottom: SPACE.lg },
  texts: { alignSelf: "stretch", gap: 2, marginTop: SPACE.xs },
});
