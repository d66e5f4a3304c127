import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollDivider } from "@/components/ui/ScrollDivider";
import { ThemedText } from "@/components/ui/ThemedText";
import { useBottomPadding } from "@/hooks/use-bottom-padding";
import { useScrollEdges } from "@/hooks/use-scroll-edges";
import { useSheet } from "@/hooks/use-sheet";
import { useSyncStatus } from "@/hooks/use-sync-status";
import type { RejectedChange } from "@/services/sync/rejected-changes";
import { DURATION_MS, SCREEN_PADDING, SPACE } from "@/theme/metrics";
import { NoRejectionsView } from "./NoRejectionsView";
import { RejectedChangeCard } from "./RejectedChangeCard";
import { getDiscardMessage } from "./rejection-texts";
import { useRejectionActions } from "./use-rejection-actions";

export function RejectedChangesScreen(): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const { rejectedChanges, discardChange } = useSyncStatus();
  const { findContact, openEditor, resendChange } = useRejectionActions();
  const { hasContentAbove, scrollProps } = useScrollEdges();
  const discardSheet = useSheet<RejectedChange>();
  const selectedRejection = discardSheet.value;

  function confirmDiscard({ key }: RejectedChange): void {
    discardSheet.closeSheet();
    discardChange(key);
  }

  return (
    <Screen>
      <ScreenHeader button="back" title={t("sync.title")} />
      <ScrollDivider isVisible={hasContentAbove} />
      <Animated.FlatList
        {...scrollProps}
        data={rejectedChanges}
        itemLayoutAnimation={LinearTransition.duration(DURATION_MS.medium)}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={
          rejectedChanges.length > 0 ? (
            <ThemedText color="textSecondary">
              {t("sync.introduction", { count: rejectedChanges.length })}
            </ThemedText>
          ) : null
        }
        ListEmptyComponent={NoRejectionsView}
        renderItem={({ item: rejection }) => (
          <RejectedChangeCard
            rejection={rejection}
            contact={findContact(rejection)}
            onCorrect={() => openEditor(rejection)}
            onResend={() => resendChange(rejection)}
            onDiscard={() => discardSheet.openSheet(rejection)}
          />
        )}
      />
      {selectedRejection && (
        <ConfirmationSheet
          isOpen={discardSheet.isOpen}
          onClose={discardSheet.closeSheet}
          title={t("sync.discard.title")}
          message={getDiscardMessage(t, selectedRejection)}
          confirmLabel={t("common.discard.confirm")}
          isDestructive
          onConfirm={() => confirmDiscard(selectedRejection)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SCREEN_PADDING, paddingTop: SPACE.xs },
});
