import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useUnsavedText } from "@/hooks/use-unsaved-text";
import { phoneSchema } from "@/logic/text-schemas";
import type { SheetVisibility } from "./ui/BottomSheet";
import { EditorSheet } from "./ui/EditorSheet";
import { FormTextField } from "./ui/FormTextField";

const formSchema = z.object({ phone: phoneSchema });

interface PhoneSheetProps extends SheetVisibility {
  /** Empty when the contact has no number. */
  phone: string;
  saveLabel?: string;
  onSave: (phone: string) => void;
}

/** Saving also closes the sheet. Give it the `key` of `useSheet`, which resets the form. */
export function PhoneSheet({
  isOpen,
  onClose,
  phone,
  saveLabel,
  onSave,
}: PhoneSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { phone },
  });
  useUnsavedText(useWatch({ control, name: "phone" }), isOpen && formState.isDirty);

  function savePhone(nextPhone: string): void {
    onClose();
    onSave(nextPhone);
  }

  // Saving an unchanged number would overwrite an edit from another phone.
  const submitForm = formState.isDirty
    ? handleSubmit((values) => savePhone(values.phone ?? ""))
    : onClose;

  return (
    <EditorSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("contactEdit.phone.title")}
      message={t("contactEdit.phone.message")}
      isDirty={formState.isDirty}
      saveLabel={saveLabel}
      onSave={submitForm}
      onDelete={phone === "" ? undefined : () => savePhone("")}
    >
      <FormTextField
        control={control}
        name="phone"
        label={t("contactEdit.phone.label")}
        autoFocus
        autoComplete="tel"
        inputMode="tel"
        onSubmitEditing={() => submitForm()}
      />
    </EditorSheet>
  );
}
