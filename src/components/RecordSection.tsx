import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeIn, LayoutAnimationConfig, LinearTransition } from "react-native-reanimated";
import { DURATION_MS } from "@/theme/metrics";
import { Card, CardSegment } from "./ui/Card";
import { LinkButton } from "./ui/LinkButton";
import { SectionHeader } from "./ui/SectionHeader";

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 25;

interface RecordSectionProps<TItem> {
  title: string;
  /** Spoken for the "Add" button. */
  addLabel: string;
  items: readonly TItem[];
  emptyRow: ReactNode;
  /** Makes "Add" show every row, for lists that can sort a new record below the visible ones. */
  expandsOnAdd?: boolean;
  getKey: (item: TItem) => string;
  renderRow: (item: TItem) => ReactNode;
  onAdd: () => void;
}

/** A card of a contact's records. A long list grows on request, so later sections stay in reach. */
export function RecordSection<TItem>({
  title,
  addLabel,
  items,
  emptyRow,
  expandsOnAdd = false,
  getKey,
  renderRow,
  onAdd,
}: RecordSectionProps<TItem>): ReactNode {
  const { t } = useTranslation();
  const [maxRowCount, setMaxRowCount] = useState(INITIAL_ROW_COUNT);
  const visibleItems = items.slice(0, maxRowCount);

  function addRecord(): void {
    if (expandsOnAdd) setMaxRowCount(Number.POSITIVE_INFINITY);
    onAdd();
  }

  return (
    <>
      <SectionHeader
        title={title}
        action={<LinkButton label={t("common.add")} aria-label={addLabel} onPress={addRecord} />}
      />
      {items.length === 0 && <Card>{emptyRow}</Card>}
      <LayoutAnimationConfig skipEntering>
        {visibleItems.map((item, index) => (
          <Animated.View
            key={getKey(item)}
            entering={FadeIn.duration(DURATION_MS.medium)}
            layout={LinearTransition.duration(DURATION_MS.medium)}
          >
            <CardSegment index={index} segmentCount={visibleItems.length}>
              {renderRow(item)}
            </CardSegment>
          </Animated.View>
        ))}
      </LayoutAnimationConfig>
      {items.length > maxRowCount && (
        <LinkButton
          icon="chevron-down"
          label={t("contactDetail.showMore")}
          onPress={() => setMaxRowCount(maxRowCount + ROW_COUNT_STEP)}
          style={styles.showMoreButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  showMoreButton: { alignSelf: "center" },
});
