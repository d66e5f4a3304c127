import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Skeleton, SkeletonBlock, SkeletonRows } from "@/components/ui/Skeleton";
import { useServices } from "@/hooks/use-services";
import { CONTROL_HEIGHT, SCREEN_PADDING, SPACE } from "@/theme/metrics";
import { AccessExplanation } from "./AccessExplanation";
import { ImportSteps } from "./ImportSteps";
import { UnavailableView } from "./UnavailableView";
import { useAddressBook } from "./use-address-book";

function ImportContent(): ReactNode {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const { state, requestAccess, extendLimitedAccess, retryReading } = useAddressBook();

  switch (state.status) {
    case "checking":
      return null;
    case "not_requested":
      return <AccessExplanation onContinue={requestAccess} />;
    case "denied":
      return (
        <UnavailableView
          cause="denied"
          action={{
            label: t("common.openSettings"),
            onPress: () => linkOpener.openSystemSettings(),
          }}
        />
      );
    case "failed":
      return (
        <UnavailableView
          cause="failed"
          action={{ label: t("common.retry"), onPress: retryReading }}
        />
      );
    case "loading":
      return (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock height={CONTROL_HEIGHT} />
          <SkeletonBlock width="40%" height={20} />
          <SkeletonRows rowCount={8} />
        </Skeleton>
      );
    case "loaded":
      return (
        <ImportSteps
          entries={state.entries}
          onExtendAccess={state.isLimited ? extendLimitedAccess : undefined}
        />
      );
  }
}

export function AddressBookImportScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader button="back" title={t("addressBook.title")} />
      <ImportContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    gap: SPACE.lg,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACE.xs,
    overflow: "hidden",
  },
});
