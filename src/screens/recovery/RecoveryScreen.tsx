import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StatusView } from "@/components/ui/StatusView";

interface RecoveryScreenProps {
  cause: "render" | "storage";
  onRetry: () => void;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollBody>
        <StatusView
          icon="bandage"
          title={t(`common.recovery.${cause}Title`)}
          message={t(`common.recovery.${cause}Message`)}
        >
          <Button icon="refresh" label={t("common.retry")} onPress={() => onRetry()} />
        </StatusView>
      </ScrollBody>
    </Screen>
  );
}
