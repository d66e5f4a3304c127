import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { DiscardSheet } from "@/components/ui/DiscardSheet";
import { useRecords } from "@/hooks/use-records";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useServices } from "@/hooks/use-services";
import { useSheet } from "@/hooks/use-sheet";
import { useStores } from "@/hooks/use-stores";
import { useToday } from "@/hooks/use-today";
import type { AddressBookEntry } from "@/logic/address-book-entry";
import { type ImportSummary, listImportCandidates, planImport } from "@/logic/address-book-import";
import { ReviewStep } from "./ReviewStep";
import { SelectionStep } from "./SelectionStep";
import { SummaryStep } from "./SummaryStep";
import { UnavailableView } from "./UnavailableView";

interface ImportStepsProps {
  entries: readonly AddressBookEntry[];
  /** Set while access is limited. */
  onExtendAccess?: () => void;
}

function SelectionAndReview({
  entries,
  onExtendAccess,
  onImported,
}: ImportStepsProps & { onImported: (summary: ImportSummary) => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, generateId, haptics } = useServices();
  const stores = useStores();
  const records = useRecords();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const discardSheet = useSheet<NavigationAction>();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [isReviewRequested, setIsReviewRequested] = useState(false);

  const candidates = useMemo(
    () => listImportCandidates(entries, records, today),
    [entries, records, today],
  );
  const selection = candidates.filter(
    ({ id, status }) => status !== "imported" && selectedIds.has(id),
  );
  const isReviewing = isReviewRequested && selection.length > 0;

  usePreventRemove(selection.length > 0, ({ data }) => {
    if (isReviewing) setIsReviewRequested(false);
    else discardSheet.openSheet(data.action);
  });

  const changeSelection = useCallback(
    (ids: readonly string[], isSelected: boolean) => {
      haptics.playSelection();
      setSelectedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        for (const id of ids) {
          if (isSelected) nextIds.add(id);
          else nextIds.delete(id);
        }
        return nextIds;
      });
    },
    [haptics],
  );

  function importSelection(): void {
    // Read from the store, so that a second tap before the next render finds the new contacts.
    const currentRecords = stores.records.getState().records;
    const plan = planImport(selection, currentRecords, { now: clock.getTime(), generateId });
    if (saveEdits(plan.edits)) onImported(plan.summary);
  }

  if (candidates.length === 0 && onExtendAccess) {
    const action = { label: t("addressBook.limited.action"), onPress: onExtendAccess };
    return <UnavailableView cause="limited" action={action} />;
  }
  if (candidates.length === 0) return <UnavailableView cause="empty" />;
  return (
    <>
      {isReviewing ? (
        <ReviewStep selection={selection} onImport={importSelection} />
      ) : (
        <SelectionStep
          candidates={candidates}
          selection={selection}
          onChangeSelection={changeSelection}
          onExtendAccess={onExtendAccess}
          onContinue={() => setIsReviewRequested(true)}
        />
      )}
      <DiscardSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.closeSheet}
        onDiscard={() => discardSheet.value && navigation.dispatch(discardSheet.value)}
      />
    </>
  );
}

export function ImportSteps(props: ImportStepsProps): ReactNode {
  const [summary, setSummary] = useState<ImportSummary | null>(null);
  if (summary) return <SummaryStep summary={summary} />;
  return (
    <SelectionAndReview
      {...props}
      onImported={(newSummary) => setSummary((firstSummary) => firstSummary ?? newSummary)}
    />
  );
}
