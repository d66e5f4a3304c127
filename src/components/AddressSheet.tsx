import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { useUnsavedText } from "@/hooks/use-unsaved-text";
import { EMPTY_ADDRESS, getAddressLines } from "@/logic/addresses";
import type { Address } from "@/logic/records";
import { addressSchema } from "@/logic/text-schemas";
import { SPACE } from "@/theme/metrics";
import type { SheetVisibility } from "./ui/BottomSheet";
import { EditorSheet } from "./ui/EditorSheet";
import { FormTextField } from "./ui/FormTextField";

interface AddressSheetProps extends SheetVisibility {
  address: Address | null;
  saveLabel?: string;
  /** Receives null when the user deleted the address or emptied every field. */
  onSave: (address: Address | null) => void;
}

/** Saving also closes the sheet. Give it the `key` of `useSheet`, which resets the form. */
export function AddressSheet({
  isOpen,
  onClose,
  address,
  saveLabel,
  onSave,
}: AddressSheetProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { control, formState, handleSubmit, setFocus, watch } = useForm({
    resolver: zodResolver(addressSchema),
    defaultValues: address ?? EMPTY_ADDRESS,
  });
  useUnsavedText(getAddressLines(watch()).join("\n"), isOpen && formState.isDirty);

  function saveAddress(nextAddress: Address | null): void {
    onClose();
    onSave(nextAddress);
  }

  // Saving an unchanged address would overwrite an edit from another phone.
  const submitForm = formState.isDirty ? handleSubmit(saveAddress) : onClose;
  const fieldProps = {
    control,
    autoCapitalize: "words",
    autoCorrect: false,
    enterKeyHint: "next",
    submitBehavior: "submit",
  } as const;

  return (
    <EditorSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("contactEdit.address.title")}
      message={t("contactEdit.address.message")}
      isDirty={formState.isDirty}
      saveLabel={saveLabel}
      onSave={submitForm}
      onDelete={address ? () => saveAddress(null) : undefined}
    >
      <FormTextField
        {...fieldProps}
        name="street"
        label={t("contactEdit.address.street")}
        autoFocus={address === null}
        autoComplete="address-line1"
        onSubmitEditing={() => setFocus("postcode")}
      />
      <View style={[styles.locality, !isNarrow && styles.localityRow]}>
        <View style={!isNarrow && styles.postcode}>
          {/* Not a number pad: British and Dutch postcodes contain letters. */}
          <FormTextField
            {...fieldProps}
            name="postcode"
            label={t("contactEdit.address.postcode")}
            autoCapitalize="characters"
            autoComplete="postal-code"
            keyboardType="numbers-and-punctuation"
            onSubmitEditing={() => setFocus("city")}
          />
        </View>
        <View style={!isNarrow && styles.city}>
          <FormTextField
            {...fieldProps}
            name="city"
            label={t("contactEdit.address.city")}
            textContentType="addressCity"
            onSubmitEditing={() => setFocus("country")}
          />
        </View>
      </View>
      <FormTextField
        {...fieldProps}
        name="country"
        label={t("contactEdit.address.country")}
        autoComplete="country"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </EditorSheet>
  );
}

const styles = StyleSheet.create({
  locality: { gap: SPACE.lg },
  localityRow: { flexDirection: "row", gap: SPACE.sm },
  postcode: { flex: 1 },
  city: { flex: 2 },
});
