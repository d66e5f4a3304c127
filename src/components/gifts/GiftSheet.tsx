import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import type { SheetVisibility } from "@/components/ui/BottomSheet";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { EditorSheet } from "@/components/ui/EditorSheet";
import { Field } from "@/components/ui/Field";
import { FormTextField } from "@/components/ui/FormTextField";
import { ListRow } from "@/components/ui/ListRow";
import { WrappingRow } from "@/components/ui/WrappingRow";
import { useFormats } from "@/hooks/use-formats";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { useRecords } from "@/hooks/use-records";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { buildDeleteEdits } from "@/logic/edits";
import { applyGiftForm, giftFormSchema } from "@/logic/gift-form";
import { type Contact, type Draft, GIFT_STATUSES, type Gift } from "@/logic/records";
import { GiftOccasionField } from "./GiftOccasionField";
import { ProductImage } from "./ProductImage";

interface GiftSheetProps extends SheetVisibility {
  contact: Contact;
  /** The version at the time of opening. A new gift has an empty title. */
  gift: Draft<Gift>;
}

export function GiftSheet({ contact, gift, isOpen, onClose }: GiftSheetProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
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
  const isNew = gift.title === "";
  const productId = gift.product_id;

  function saveGift(values: z.output<typeof giftFormSchema>): void {
    const record = applyGiftForm(values, gift, storedGift ?? gift);
    if (!formState.isDirty || saveEdits([{ type: "gift", record }])) onClose();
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
        <Card>
          <ListRow
            leading={!isNarrow && <ProductImage productId={productId} variant="thumbnail" />}
            title={gift.title}
            titleVariant={isNarrow ? "smallStrong" : "bodyStrong"}
            maxTitleLines={3}
            subtitle={[gift.partner, t("giftHistory.viewProduct")].filter(Boolean).join(" · ")}
            onPress={handleSubmit((values) => {
              saveGift(values);
              const occasionId = values.occasion.occasion_id ?? undefined;
              navigation.navigate("ProductDetail", {
                productId,
                contactId: contact.id,
                occasionId,
              });
            })}
          />
        </Card>
      )}
      <Controller
        control={control}
        name="status"
        render={({ field }) => (
          <Field label={t("giftHistory.fields.status")}>
            <WrappingRow role="radiogroup" aria-label={t("giftHistory.fields.status")}>
              {GIFT_STATUSES.map((status) => (
                <Chip
                  key={status}
                  selectionMode="single"
                  label={t(`giftHistory.status.${status}`)}
                  isSelected={field.value === status}
                  onPress={() => field.onChange(status)}
                />
              ))}
            </WrappingRow>
          </Field>
        )}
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
