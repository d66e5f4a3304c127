import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StatusView } from "@/components/ui/StatusView";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { StackScreenProps } from "@/navigation/routes";
import { FeedbackForm } from "./FeedbackForm";

export function FeedbackScreen({ navigation }: StackScreenProps<"Feedback">): ReactNode {
  const { t } = useTranslation();
  const [isStored, setIsStored] = useState(false);
  useAnnouncement(isStored ? t("feedback.sentMessage") : undefined);
  return (
    <Screen>
      <ScreenHeader button="back" title={t("feedback.title")} />
      {isStored ? (
        <ScrollBody
          footer={<Button label={t("common.done")} onPress={() => navigation.goBack()} />}
        >
          <StatusView
            icon="heart"
            title={t("feedback.sentTitle")}
            message={t("feedback.sentMessage")}
          />
        </ScrollBody>
      ) : (
        <FeedbackForm onStored={() => setIsStored(true)} />
      )}
    </Screen>
  );
}
