import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { type ButtonAction, usePhoneActions } from "@/components/calls/use-phone-actions";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { LinkButton } from "@/components/ui/LinkButton";
import { WrappingRow } from "@/components/ui/WrappingRow";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { useToday } from "@/hooks/use-today";
import { getSnoozeOptions } from "@/logic/edits";
import type { Reminder } from "@/logic/reminders";
import { SPACE } from "@/theme/metrics";

export interface ReminderActionsProps {
  reminder: Reminder;
  onMarkDone: (reminder: Reminder) => void;
  onSnooze: (reminder: Reminder) => void;
}

const ACTION_ICONS = {
  calledToday: "checkmark",
  snooze: "time-outline",
  findGift: "gift-outline",
} as const;

const MIN_WIDTH_FOR_TWO_LABELS = 384;

/** Returns the actions of a due reminder except Done, the most used first. */
function useReminderActions({
  reminder,
  onMarkDone,
  onSnooze,
}: ReminderActionsProps): ButtonAction[] {
  const { contact } = reminder;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phoneActions = usePhoneActions(contact);
  const canSnooze = getSnoozeOptions(reminder, useToday()).length > 0;

  function buildAction(actionName: keyof typeof ACTION_ICONS, onPress: () => void): ButtonAction {
    const label = t(`today.actions.${actionName}`);
    return {
      icon: ACTION_ICONS[actionName],
      label,
      "aria-label": `${label}: ${contact.name}`,
      onPress,
    };
  }

  const snoozeActions = canSnooze ? [buildAction("snooze", () => onSnooze(reminder))] : [];
  if (reminder.type === "call") {
    return [
      buildAction("calledToday", () => onMarkDone(reminder)),
      ...snoozeActions,
      ...phoneActions,
    ];
  }

  if (reminder.type === "occasion") return phoneActions;

  const giftParams = { contactId: contact.id, occasionId: reminder.occurrence.occasion.id };
  const findGiftAction = buildAction("findGift", () =>
    navigation.navigate("ContactGiftIdeas", giftParams),
  );
  return [findGiftAction, ...snoozeActions];
}

function DoneButton({ reminder, onMarkDone }: ReminderActionsProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const label = t("today.actions.done");
  const action: ButtonAction = {
    icon: "checkmark-circle-outline",
    label,
    "aria-label": `${label}: ${reminder.contact.name}`,
    onPress: () => onMarkDone(reminder),
  };
  if (isNarrow) return <IconButton {...action} color="link" />;
  return <LinkButton {...action} hitSlop={0} style={styles.doneButton} />;
}

/** One line of actions: the first one or two with a label, the others as icons, then Done. */
export function ReminderActions(props: ReminderActionsProps): ReactNode {
  const actions = useReminderActions(props);
  const { width, fontScale } = useWindowDimensions();
  const labelCount = width / fontScale < MIN_WIDTH_FOR_TWO_LABELS ? 1 : 2;
  return (
    <WrappingRow style={styles.row}>
      <WrappingRow style={styles.buttons}>
        {actions.slice(0, labelCount).map((action) => (
          <Button key={action.icon} {...action} variant="secondary" size="small" />
        ))}
      </WrappingRow>
      <View style={styles.trailing}>
        {actions.slice(labelCount).map((action) => (
          <IconButton key={action.icon} {...action} color="link" />
        ))}
        {props.reminder.type !== "call" && <DoneButton {...props} />}
      </View>
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: "space-between",
    gap: 0,
    paddingLeft: SPACE.lg,
    // Aligns the last icon, not its touch target, with the badge above.
    paddingRight: SPACE.xs,
    paddingBottom: SPACE.md,
  },
  buttons: { flexShrink: 1 },
  trailing: { flexDirection: "row", alignItems: "center" },
  doneButton: { gap: 6, paddingLeft: SPACE.xs, paddingRight: SPACE.md },
});
