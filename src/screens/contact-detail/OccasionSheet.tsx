import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useRef, useState } from "react";
import { type FieldErrors, FormProvider, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import type { SheetVisibility } from "@/components/ui/BottomSheet";
import { EditorSheet } from "@/components/ui/EditorSheet";
import { useRecords } from "@/hooks/use-records";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useServices } from "@/hooks/use-services";
import { useToday } from "@/hooks/use-today";
import { useUnsavedText } from "@/hooks/use-unsaved-text";
import { getChangedOccasionFields } from "@/logic/changed-fields";
import { buildDeleteOccasionEdits, buildSaveOccasionEdits } from "@/logic/edits";
import {
  createOccasionSchema,
  getNewOccasionFormValues,
  getOccasionFormValues,
  type OccasionFields,
} from "@/logic/form-schemas";
import { getSelectableOccasionKinds, resolveOccasions } from "@/logic/occasions";
import type { Contact, Draft, Occasion } from "@/logic/records";
import { OccasionInputs } from "./OccasionInputs";

interface OccasionSheetProps extends SheetVisibility {
  contact: Contact;
  /** The version that fills the form, or null for a new occasion. */
  occasion: Draft<Occasion> | null;
}

export function OccasionSheet({
  isOpen,
  onClose,
  contact,
  occasion,
}: OccasionSheetProps): ReactNode {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const scrollRef = useRef<ScrollView>(null);
  const dateOffset = useRef(0);
  // One id per opening, so that a double tap cannot create two occasions.
  const [newOccasionId] = useState(useServices().generateId);
  const form = useForm({
    resolver: zodResolver(createOccasionSchema(today)),
    defaultValues: occasion
      ? getOccasionFormValues(occasion)
      : getNewOccasionFormValues(contact, records.settings.default_lead_days),
  });
  const typedTitle = useWatch({ control: form.control, name: "title" });
  useUnsavedText(typedTitle, isOpen && form.formState.isDirty);

  function buildOccasion(fields: OccasionFields): Draft<Occasion> {
    if (!occasion) return { ...fields, id: newOccasionId, contact_id: contact.id };
    const current = resolveOccasions({ ...records, contacts: [contact] }).find(
      (entry) => entry.occasion.id === occasion.id,
    );
    return { ...occasion, ...current?.occasion, ...getChangedOccasionFields(occasion, fields) };
  }

  function saveOccasion(fields: OccasionFields): void {
    if (saveEdits(buildSaveOccasionEdits(contact, buildOccasion(fields), records))) onClose();
  }

  // An invalid title receives the focus, which scrolls to it. The date's button cannot be focused.
  function scrollToDateError(errors: FieldErrors): void {
    if (!errors.title) scrollRef.current?.scrollTo({ y: dateOffset.current });
  }

  function deleteOccasion(occasionId: string): void {
    onClose();
    saveEdits(buildDeleteOccasionEdits(contact, occasionId), {
      undoMessage: t("contactDetail.occasions.deleted"),
    });
  }

  return (
    <FormProvider {...form}>
      <EditorSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t(
          occasion ? "contactDetail.occasions.editTitle" : "contactDetail.occasions.newTitle",
        )}
        isDirty={form.formState.isDirty}
        scrollRef={scrollRef}
        onSave={form.handleSubmit(saveOccasion, scrollToDateError)}
        onDelete={occasion ? () => deleteOccasion(occasion.id) : undefined}
      >
        <OccasionInputs
          kinds={getSelectableOccasionKinds(contact, occasion)}
          onDateLayout={(event) => {
            dateOffset.current = event.nativeEvent.layout.y;
          }}
        />
      </EditorSheet>
    </FormProvider>
  );
}
