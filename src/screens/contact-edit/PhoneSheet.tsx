import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import type { SheetVisibility } from "@/components/ui/BottomSheet";
import { EditorSheet } from "@/components/ui/EditorSheet";
import { FormTextField } from "@/components/ui/FormTextField";
import { phoneSchema } from "@/logic/text-schemas";

const formSchema = z.object({ phone: phoneSchema });

interface PhoneSheetProps extends SheetVisibility {
  /** Empty when the contact has no number. */
  phone: string;
  onSave: (phone: string) => void;
}

export function PhoneSheet({ isOpen, onClose, phone, onSave }: PhoneSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { phone },
  });

  function savePhone(nextPhone: string): void {
    onClose();
    onSave(nextPhone);
  }

  const submitForm = handleSubmit((values) => savePhone(values.phone ?? ""));

  return (
    <EditorSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("contactEdit.phone.title")}
      message={t("contactEdit.phone.message")}
      isDirty={formState.isDirty}
      saveLabel={t("common.done")}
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
