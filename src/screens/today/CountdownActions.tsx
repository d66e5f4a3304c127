import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { usePhoneActions } from "@/components/calls/use-phone-actions";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { LinkButton } from "@/components/ui/LinkButton";
import type { Occurrence } from "@/logic/occasions";
import { getOccasionReminder, type Reminder } from "@/logic/reminders";
import { SPACE } from "@/theme/metrics";

interface CountdownActionsProps {
  occurrence: Occurrence;
  isToday: boolean;
  hasGift: boolean;
  onMarkDone: (reminder: Reminder) => void;
}

function FindGiftButton({
  occurrence,
  hasGift,
}: Pick<CountdownActionsProps, "occurrence" | "hasGift">): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openGiftIdeas(): void {
    const { contact, occasion } = occurrence;
    navigation.navigate("ContactGiftIdeas", { contactId: contact.id, occasionId: occasion.id });
  }

  if (hasGift) {
    return (
      <LinkButton
        icon="gift-outline"
        color="white"
        label={t("today.countdown.findAnotherGift")}
        onPress={openGiftIdeas}
        style={styles.link}
      />
    );
  }
  return (
    <Button
      variant="white"
      icon="gift-outline"
      label={t("today.countdown.findGift")}
      onPress={openGiftIdeas}
    />
  );
}

/** When `isToday`, Call and Message replace Find gift. */
export function CountdownActions({
  occurrence,
  isToday,
  hasGift,
  onMarkDone,
}: CountdownActionsProps): ReactNode {
  const { t } = useTranslation();
  const phoneActions = usePhoneActions(occurrence.contact);
  return (
    <>
      {isToday && phoneActions.length > 0 ? (
        <ButtonRow>
          {phoneActions.map((action) => (
            <Button key={action.icon} {...action} variant="white" />
          ))}
        </ButtonRow>
      ) : (
        <FindGiftButton occurrence={occurrence} hasGift={hasGift} />
      )}
      {isToday && (
        <LinkButton
          icon="checkmark-circle-outline"
          color="white"
          label={t("today.countdown.markDone")}
          onPress={() => onMarkDone(getOccasionReminder(occurrence))}
          style={styles.link}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the text, so it replaces a part of the card's spacing.
  link: { justifyContent: "center", marginVertical: -SPACE.md / 2 },
});
