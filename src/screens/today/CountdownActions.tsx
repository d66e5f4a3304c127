import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { usePhoneActions } from "@/components/calls/use-phone-actions";
import { Button } from "@/components/ui/Button";
import { LinkButton } from "@/components/ui/LinkButton";
import { WrappingRow } from "@/components/ui/WrappingRow";
import type { Occurrence } from "@/logic/occasions";
import { getOccasionReminder } from "@/logic/reminders";
import { SPACE } from "@/theme/metrics";
import { useMarkDone } from "./use-mark-done";

interface CountdownActionsProps {
  occurrence: Occurrence;
  isToday: boolean;
  hasGift: boolean;
}

function FindGiftButton({
  occurrence,
  hasGift,
}: Omit<CountdownActionsProps, "isToday">): ReactNode {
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
      label={t("today.actions.findGift")}
      onPress={openGiftIdeas}
    />
  );
}

/** On the day itself, Call and Message take the place of Find gift. */
export function CountdownActions({
  occurrence,
  isToday,
  hasGift,
}: CountdownActionsProps): ReactNode {
  const { t } = useTranslation();
  const markDone = useMarkDone();
  const phoneActions = usePhoneActions(occurrence.contact);
  return (
    <>
      {isToday && phoneActions.length > 0 ? (
        <WrappingRow>
          {phoneActions.map((action) => (
            <Button key={action.icon} {...action} variant="white" style={styles.phoneButton} />
          ))}
        </WrappingRow>
      ) : (
        <FindGiftButton occurrence={occurrence} hasGift={hasGift} />
      )}
      {isToday && (
        <LinkButton
          icon="checkmark-circle-outline"
          color="white"
          label={t("today.countdown.markDone")}
          onPress={() => markDone(getOccasionReminder(occurrence))}
          style={styles.link}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  phoneButton: { flexGrow: 1, minWidth: "48%" },
  // The touch target is taller than the text, so it replaces a part of the card's spacing.
  link: { justifyContent: "center", marginVertical: -SPACE.md / 2 },
});
