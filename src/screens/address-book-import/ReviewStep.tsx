import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { Button } from "@/components/ui/Button";
import { Card, CardSegment } from "@/components/ui/Card";
import { IconLabel } from "@/components/ui/IconLabel";
import { IntroHeading } from "@/components/ui/IntroHeading";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { ScrollDivider } from "@/components/ui/ScrollDivider";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { ThemedText } from "@/components/ui/ThemedText";
import { WrappingRow } from "@/components/ui/WrappingRow";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useFormats } from "@/hooks/use-formats";
import { useScrollEdges } from "@/hooks/use-scroll-edges";
import type { ImportCandidate } from "@/logic/address-book-import";
import { DURATION_MS, SCREEN_PADDING, SPACE } from "@/theme/metrics";
import { CandidateRow } from "./CandidateRow";

interface ReviewStepProps {
  selection: readonly ImportCandidate[];
  onImport: () => void;
}

const MIN_TILE_WIDTH = 136;

function DetailCounts({ selection }: Pick<ReviewStepProps, "selection">): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const flexBasis = MIN_TILE_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  const details = [
    {
      name: "birthdays",
      icon: "balloon",
      color: "occasion",
      people: selection.filter(({ birthday }) => birthday),
    },
    {
      name: "anniversaries",
      icon: "heart",
      color: "occasion",
      people: selection.filter(({ anniversary }) => anniversary),
    },
    {
      name: "phones",
      icon: "call",
      color: "call",
      people: selection.filter(({ phones }) => phones.length > 0),
    },
    {
      name: "addresses",
      icon: "home",
      color: "gift",
      people: selection.filter(({ address }) => address),
    },
  ] as const;
  return (
    <WrappingRow style={styles.tiles}>
      {details.map(({ name, icon, color, people }) => (
        <Card key={name} accessible style={[styles.tile, { flexBasis }]}>
          <ThemedText variant="largeTitle">{formatNumber(people.length)}</ThemedText>
          <IconLabel
            icon={icon}
            iconColor={color}
            label={t(`addressBook.review.${name}`, { count: people.length })}
          />
        </Card>
      ))}
    </WrappingRow>
  );
}

export function ReviewStep({ selection, onImport }: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { hasContentAbove, hasContentBelow, scrollProps } = useScrollEdges();
  useAnnouncement(t("addressBook.review.title"));
  return (
    <Animated.View entering={FadeIn.duration(DURATION_MS.medium)} style={styles.step}>
      <ScrollDivider isVisible={hasContentAbove} />
      <FlatList
        {...scrollProps}
        tabIndex={0}
        data={selection}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View>
            <IntroHeading title={t("addressBook.review.title")}>
              {t("addressBook.review.message")}
            </IntroHeading>
            <DetailCounts selection={selection} />
            <SectionHeader title={t("addressBook.review.people")} />
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSegment index={index} segmentCount={selection.length}>
            <CandidateRow candidate={item} />
          </CardSegment>
        )}
      />
      <ScreenFooter hasDivider={hasContentBelow}>
        <Button
          label={t("addressBook.review.import", { count: selection.length })}
          onPress={onImport}
        />
      </ScreenFooter>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  list: { padding: SCREEN_PADDING, paddingTop: SPACE.sm },
  tiles: { alignItems: "stretch", marginTop: SPACE.lg },
  tile: { flexGrow: 1, padding: SPACE.md },
});
