import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { z } from "zod";
import { BrandMark } from "@/components/BrandMark";
import { UserAvatar } from "@/components/UserAvatar";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { IntroHeading } from "@/components/ui/IntroHeading";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { nameSchema } from "@/logic/text-schemas";
import { SPACE } from "@/theme/metrics";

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
  const typedName = useWatch({ control, name: "name" });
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
        {typedName.trim() === "" ? (
          <BrandMark size={AVATAR_SIZE} />
        ) : (
          <UserAvatar name={typedName} size={AVATAR_SIZE} />
        )}
      </View>
      <IntroHeading align="center" title={t("onboarding.name.title")}>
        {t("onboarding.name.message")}
      </IntroHeading>
      <FormTextField
        control={control}
        name="name"
        label={t("onboarding.name.label")}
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
