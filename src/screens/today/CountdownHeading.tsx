import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { OCCASION_ICONS } from "@/components/OccurrenceLabel";
import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { IconLabel } from "@/components/ui/IconLabel";
import { ThemedText } from "@/components/ui/ThemedText";
import { Touchable } from "@/components/ui/Touchable";
import { useFormats } from "@/hooks/use-formats";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { useToday } from "@/hooks/use-today";
import { formatRelationLine } from "@/i18n/relation-line";
import { getDaysBetween } from "@/logic/dates";
import { getShortName } from "@/logic/names";
import { isMilestone, type Occurrence } from "@/logic/occasions";
import { SPACE } from "@/theme/metrics";

function getTitle(t: TFunction, { contact, occasion, yearCount }: Occurrence): string {
  const name = getShortName(contact.name);
  if (occasion.kind === "birthday" && yearCount !== null) {
    return t("today.countdown.turnsAge", { name, age: yearCount });
  }
  const title = occasion.title
    ? `${name}: ${occasion.title}`
    : t(`today.countdown.title.${occasion.kind}`, { name });
  if (occasion.kind !== "anniversary" || yearCount === null) return title;
  return t("today.occasion.years", { title, count: yearCount });
}

function DayCounter({ dayCount }: { dayCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.counter}>
      <ThemedText variant="hero" color="white">
        {dayCount}
      </ThemedText>
      <ThemedText variant="small" color="white" style={styles.dayUnit}>
        {t("today.countdown.dayUnit", { count: dayCount })}
      </ThemedText>
    </View>
  );
}

/** The contact, occasion and date of `occurrence`. Pressing it opens Contact detail. */
export function CountdownHeading({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { contact, occasion, date } = occurrence;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortWeekday, formatDayMonth } = useFormats();
  const isNarrow = useIsNarrowLayout();
  const dayCount = getDaysBetween(useToday(), date);
  // A long weekday would wrap the line on most dates.
  const weekdayAndDate = `${formatShortWeekday(date)}, ${formatDayMonth(date)}`;
  const dateText = dayCount === 0 ? t("today.countdown.isToday") : weekdayAndDate;

  const texts = (
    <View style={styles.texts}>
      <ThemedText variant="title" color="white" numberOfLines={3}>
        {getTitle(t, occurrence)}
      </ThemedText>
      <ThemedText variant="small" color="white">
        {formatRelationLine(t, contact.relation, dateText)}
      </ThemedText>
      {isMilestone(occurrence) && (
        <IconLabel icon="sparkles" color="white" label={t("today.occasion.milestone")} />
      )}
    </View>
  );

  return (
    <Touchable
      onPress={() => navigation.navigate("ContactDetail", { contactId: contact.id })}
      style={styles.heading}
    >
      <View style={styles.row}>
        <Avatar name={contact.name} colorKey={contact.id} size={56} ringColor="white" />
        <View style={styles.middle}>{!isNarrow && texts}</View>
        {dayCount === 0 ? (
          <Icon name={OCCASION_ICONS[occasion.kind]} color="white" size={40} />
        ) : (
          <DayCounter dayCount={dayCount} />
        )}
      </View>
      {isNarrow && texts}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.md },
  row: { flexDirection: "row", alignItems: "center", paddingLeft: 2 },
  middle: { flex: 1, marginLeft: SPACE.lg, marginRight: SPACE.sm },
  texts: { gap: 2 },
  counter: { alignItems: "center" },
  dayUnit: { marginTop: -SPACE.xs },
});
