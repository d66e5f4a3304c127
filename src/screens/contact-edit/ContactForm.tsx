import { zodResolver } from "@hookform/resolvers/zod";
import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useEffect, useRef } from "react";
import { Controller, type FieldErrors, FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { DateField } from "@/components/DateField";
import { InterestsField } from "@/components/InterestsField";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { DiscardSheet } from "@/components/ui/DiscardSheet";
import { FormTextField } from "@/components/ui/FormTextField";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useSheet } from "@/hooks/use-sheet";
import { useToday } from "@/hooks/use-today";
import { EMPTY_CONTACT_FIELDS } from "@/logic/edits";
import {
  type ContactFormValues,
  createContactSchema,
  getContactFormValues,
} from "@/logic/form-schemas";
import type { Contact } from "@/logic/records";
import { SPACE } from "@/theme/metrics";
import { CallFrequencyField } from "./CallFrequencyField";
import { PhoneAndAddressRows } from "./PhoneAndAddressRows";
import { RelationField } from "./RelationField";
import { useSaveContact } from "./use-save-contact";

export function ContactForm({ initialContact }: { initialContact?: Contact }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const birthdayOffset = useRef(0);
  const { isDeleted, exitAction, saveContact } = useSaveContact(initialContact);
  const form = useForm({
    resolver: zodResolver(createContactSchema(today)),
    defaultValues: getContactFormValues(initialContact ?? EMPTY_CONTACT_FIELDS),
  });

  const discardSheet = useSheet<NavigationAction>();
  usePreventRemove(form.formState.isDirty && !exitAction, ({ data }) =>
    discardSheet.openSheet(data.action),
  );

  // Must follow usePreventRemove, which would otherwise still block the action.
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [exitAction, navigation]);

  useEffect(() => {
    if (isDeleted) scrollRef.current?.scrollTo({ y: 0 });
  }, [isDeleted]);

  function scrollToFirstError(errors: FieldErrors<ContactFormValues>): void {
    if (errors.name) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else if (errors.monthDay || errors.year) {
      scrollRef.current?.scrollTo({ y: birthdayOffset.current });
    } else {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <Screen>
      <ScreenHeader
        button="close"
        title={t(initialContact ? "contactEdit.editTitle" : "contactEdit.newTitle")}
      />
      <FormProvider {...form}>
        <ScrollBody
          ref={scrollRef}
          contentContainerStyle={styles.fields}
          footer={
            <Button
              label={t(isDeleted ? "contactEdit.deleted.saveAsNew" : "common.save")}
              onPress={form.handleSubmit(saveContact, scrollToFirstError)}
            />
          }
        >
          {isDeleted && (
            <Banner
              severity="error"
              icon="person-remove-outline"
              title={t("contactEdit.deleted.title")}
              message={t("contactEdit.deleted.message")}
            />
          )}
          <FormTextField
            control={form.control}
            name="name"
            label={t("contactEdit.name")}
            autoFocus={!initialContact}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <RelationField />
          <View
            onLayout={(event) => {
              birthdayOffset.current = event.nativeEvent.layout.y;
            }}
          >
            <DateField
              kind="birth"
              label={t("contactEdit.birthday")}
              clearLabel={t("contactEdit.clearBirthday")}
            />
          </View>
          <Controller
            control={form.control}
            name="interests"
            render={({ field }) => (
              <InterestsField interests={field.value} onChange={field.onChange} />
            )}
          />
          <CallFrequencyField />
          <PhoneAndAddressRows />
        </ScrollBody>
      </FormProvider>
      <DiscardSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.closeSheet}
        onDiscard={() => discardSheet.value && navigation.dispatch(discardSheet.value)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.md },
});
