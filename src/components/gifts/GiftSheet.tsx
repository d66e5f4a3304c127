import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { SheetVisibility } from "@/components/ui/BottomSheet";
import { EditorSheet } from "@/components/ui/EditorSheet";
import { FormTextField } from "@/components/ui/FormTextField";
import { useFormats } from "@/hooks/use-formats";
import { useRecords } from "@/hooks/use-records";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useUnsavedText } from "@/hooks/use-unsaved-text";
import { buildDeleteEdits } from "@/logic/edits";
import { applyGiftForm, type GiftFormValues, giftFormSchema } from "@/logic/gift-form";
import type { Contact, Draft, Gift } from "@/logic/records";
import { GiftOccasionField } from "./GiftOccasionField";
import { GiftProductCard } from "./GiftProductCard";
import { GiftStatusField } from "./GiftStatusField";

interface GiftSheetProps extends SheetVisibility {
  contact: Contact;
  /** The version at the time of opening. A new gift has an empty title. */
  gift: Draft<Gift>;
}

export function GiftSheet({ contact, gift, isOpen, onClose }: GiftSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormats();
  const navigation = useNavigation();
  const saveEdits = useSaveEdits();
  const storedGift = useRecords().gifts.find(({ id }) => id === gift.id);
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(giftFormSchema),
    defaultValues: {
      title: gift.title,
      price_cents: gift.price_cents === null ? "" : formatAmount(gift.price_cents),
      status: gift.status,
      occasion: { occasion_id: gift.occasion_id, occurrence_date: gift.occurrence_date },
    },
  });
  const isTitleDirty = Boolean(formState.dirtyFields.title);
  useUnsavedText(useWatch({ control, name: "title" }), isOpen && isTitleDirty);
  const isNew = gift.title === "";
  const productId = gift.product_id;

  function saveGift(values: GiftFormValues): void {
    if (!formState.isDirty) {
      onClose();
      return;
    }
    const record = applyGiftForm(values, gift, storedGift ?? gift);
    if (saveEdits([{ type: "gift", record }])) onClose();
  }

  function openProduct(id: string, values: GiftFormValues): void {
    saveGift(values);
    navigation.navigate("ProductDetail", {
      productId: id,
      contactId: contact.id,
      occasionId: values.occasion.occasion_id ?? undefined,
    });
  }

  function removeGift(): void {
    saveEdits(buildDeleteEdits("gift", gift.id), { undoMessage: t("giftHistory.removed") });
    onClose();
  }

  return (
    <EditorSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(isNew ? "giftHistory.add" : "giftHistory.edit")}
      isDirty={formState.isDirty}
      onSave={handleSubmit(saveGift)}
      onDelete={isNew ? undefined : removeGift}
    >
      {productId === null ? (
        <>
          <FormTextField
            control={control}
            name="title"
            label={t("giftHistory.fields.title")}
            placeholder={t("giftHistory.titlePlaceholder")}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus("price_cents")}
          />
          <FormTextField
            control={control}
            name="price_cents"
            label={t("giftHistory.fields.price")}
            inputMode="decimal"
            enterKeyHint="done"
          />
        </>
      ) : (
        <GiftProductCard
          gift={gift}
          onPress={handleSubmit((values) => openProduct(productId, values))}
        />
      )}
      <Controller
        control={control}
        name="status"
        render={({ field }) => <GiftStatusField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="occasion"
        render={({ field }) => (
          <GiftOccasionField contact={contact} value={field.value} onChange={field.onChange} />
        )}
      />
    </EditorSheet>
  );
}
