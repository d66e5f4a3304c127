import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { PrivacySection } from "./PrivacySection";
import { PrivacySummary } from "./PrivacySummary";

export function PrivacyPromiseScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader button="back" title={t("privacy.title")} />
      <ScrollBody>
        <PrivacySummary />
        <PrivacySection name="data" icon="people" color="link" />
        <PrivacySection name="location" icon="lock-closed" color="call" />
        <PrivacySection name="reminders" icon="notifications" color="occasion" />
        <PrivacySection name="gifts" icon="gift" color="gift" />
        <PrivacySection name="operations" icon="construct" color="link" />
        <PrivacySection name="retention" icon="hourglass" color="occasion" />
        <PrivacySection name="control" icon="key" color="call" />
      </ScrollBody>
    </Screen>
  );
}
