import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { z } from "zod";
import { BrandMark } from "@/components/BrandMark";
import { Button } from "@/components/ui/Button";
import { IntroHeading } from "@/components/ui/IntroHeading";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { TextField } from "@/components/ui/TextField";
import { nameSchema } from "@/logic/text-schemas";
import { translateError } from "@/logic/validation";
import { SPACE } from "@/theme/metrics";
import { UserAvatar } from "./UserAvatar";

interface NameStepProps {
  initialName: string;
  onSubmit: (name: string) => void;
}

const AVATAR_SIZE = 72;
const formSchema = z.object({ name: nameSchema });

export function NameStep({ initialName, onSubmit }: NameStepProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName },
  });
  const { field, fieldState } = useController({ control, name: "name" });
  const submitForm = handleSubmit(({ name }) => {
    Keyboard.dismiss();
    onSubmit(name);
  });

  return (
    <ScrollBody
      contentContainerStyle={styles.content}
      footer={<Button label={t("onboarding.continue")} onPress={submitForm} />}
    >
      <View style={styles.avatar}>
        {field.value.trim() === "" ? (
          <BrandMark size={AVATAR_SIZE} />
        ) : (
          <UserAvatar name={field.value} size={AVATAR_SIZE} />
        )}
      </View>
      <IntroHeading align="center" title={t("onboarding.name.title")}>
        {t("onboarding.name.message")}
      </IntroHeading>
      <TextField
        ref={field.ref}
        label={t("onboarding.name.label")}
        value={field.value}
        error={translateError(t, fieldState.error?.message)}
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.xl, paddingTop: SPACE.lg },
  avatar: { alignItems: "center" },
});
