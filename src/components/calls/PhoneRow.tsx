import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { WrappingRow } from "@/components/ui/WrappingRow";
import type { Contact } from "@/logic/records";
import { SPACE } from "@/theme/metrics";
import { usePhoneActions } from "./use-phone-actions";

export function PhoneRow({ contact }: { contact: Contact }): ReactNode {
  const phoneActions = usePhoneActions(contact);
  return (
    <>
      <ListRow icon="phone-portrait-outline" title={contact.phone ?? ""} />
      {phoneActions.length > 0 && (
        <WrappingRow style={styles.actions}>
          {phoneActions.map((action) => (
            <Button
              key={action.icon}
              {...action}
              variant="secondary"
              size="small"
              style={styles.button}
            />
          ))}
        </WrappingRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  button: { flexGrow: 1, minWidth: "45%" },
});
