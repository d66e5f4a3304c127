import type { ReactNode } from "react";
import { useController, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { AddressSheet } from "@/components/AddressSheet";
import { PhoneSheet } from "@/components/PhoneSheet";
import { CardList } from "@/components/ui/Card";
import { InputError } from "@/components/ui/InputError";
import { ListRow } from "@/components/ui/ListRow";
import { ThemedText } from "@/components/ui/ThemedText";
import { useSheet } from "@/hooks/use-sheet";
import { EMPTY_ADDRESS, getAddressLines } from "@/logic/addresses";
import type { ContactFormValues } from "@/logic/form-schemas";
import { translateError } from "@/logic/validation";
import { MIN_TOUCH_SIZE, SPACE } from "@/theme/metrics";

function OptionalValue({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ThemedText variant="small" color="textSecondary" numberOfLines={1}>
      {text || t("common.optional")}
    </ThemedText>
  );
}

export function PhoneAndAddressRows(): ReactNode {
  const { t } = useTranslation();
  const { field: phone } = useController<ContactFormValues, "phone">({ name: "phone" });
  const { field: address } = useController<ContactFormValues, "address">({ name: "address" });
  const { errors } = useFormState<ContactFormValues>({ name: "phone" });
  const phoneSheet = useSheet();
  const addressSheet = useSheet();
  const [firstAddressLine = ""] = getAddressLines(address.value);

  function openAddressSheet(): void {
    Keyboard.dismiss();
    addressSheet.openSheet();
  }

  return (
    <>
      <CardList>
        <ListRow
          icon="call-outline"
          style={styles.row}
          title={t("contactEdit.phone.title")}
          value={<OptionalValue text={phone.value} />}
          onPress={() => phoneSheet.openSheet()}
        />
        <ListRow
          icon="home-outline"
          style={styles.row}
          title={t("contactEdit.address.title")}
          value={<OptionalValue text={firstAddressLine} />}
          onPress={openAddressSheet}
        />
      </CardList>
      {/* The server also stores numbers that cannot be dialled, which the form rejects. */}
      <InputError message={translateError(t, errors.phone?.message)} />
      <PhoneSheet
        key={phoneSheet.key}
        isOpen={phoneSheet.isOpen}
        onClose={phoneSheet.closeSheet}
        phone={phone.value}
        saveLabel={t("common.done")}
        onSave={phone.onChange}
      />
      <AddressSheet
        key={addressSheet.key}
        isOpen={addressSheet.isOpen}
        onClose={addressSheet.closeSheet}
        address={firstAddressLine === "" ? null : address.value}
        saveLabel={t("common.done")}
        onSave={(nextAddress) => address.onChange(nextAddress ?? EMPTY_ADDRESS)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACE.sm },
});
