import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import type { SheetVisibility } from "@/components/ui/BottomSheet";
import { EditorSheet } from "@/components/ui/EditorSheet";
import { FormTextField } from "@/components/ui/FormTextField";
import { useSettings } from "@/hooks/use-records";
import { useSaveSettings } from "@/hooks/use-save-settings";
import { nameSchema } from "@/logic/text-schemas";

const formSchema = z.object({ display_name: nameSchema });

export function DisplayNameSheet({ isOpen, onClose }: SheetVisibility): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { display_name: settings.display_name },
  });

  const submitForm = handleSubmit((fields) => {
    onClose();
    if (formState.isDirty) saveSettings(fields);
  });

  return (
    <EditorSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("settings.name.title")}
      isDirty={formState.isDirty}
      onSave={submitForm}
    >
      <FormTextField
        control={control}
        name="display_name"
        label={t("settings.name.label")}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </EditorSheet>
  );
}
