import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeIn, LayoutAnimationConfig, LinearTransition } from "react-native-reanimated";
import { Card, CardSegment } from "@/components/ui/Card";
import { LinkButton } from "@/components/ui/LinkButton";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useRecords } from "@/hooks/use-records";
import { useServices } from "@/hooks/use-services";
import { useSheet } from "@/hooks/use-sheet";
import { useToday } from "@/hooks/use-today";
import { getGiftOccasion } from "@/logic/gift-occurrences";
import { createEmptyGift, getRecipient } from "@/logic/gifts";
import { listContactOccurrences } from "@/logic/occasions";
import type { Contact, Draft, Gift } from "@/logic/records";
import { DURATION_MS } from "@/theme/metrics";
import { GiftRow } from "./GiftRow";
import { GiftSheet } from "./GiftSheet";

const COLLAPSED_GIFT_COUNT = 6;

export function GiftHistorySection({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { clock, generateId } = useServices();
  const records = useRecords();
  const today = useToday();
  const sheet = useSheet<Draft<Gift>>();
  const [isExpanded, setIsExpanded] = useState(false);
  const { gifts, occurrence } = getRecipient(contact, records, today);
  const occasions = listContactOccurrences(contact, records, today).map(({ occasion }) => occasion);
  const visibleGifts = isExpanded ? gifts : gifts.slice(0, COLLAPSED_GIFT_COUNT);

  function openNewGift(): void {
    // The saved gift must be visible wherever it is sorted.
    setIsExpanded(true);
    sheet.openSheet({
      ...createEmptyGift(contact.id, generateId(), clock.getTime()),
      ...getGiftOccasion(occurrence),
      status: "ordered",
    });
  }

  return (
    <View>
      <SectionHeader
        title={t("giftHistory.title")}
        action={
          <LinkButton
            label={t("common.add")}
            aria-label={t("giftHistory.add")}
            onPress={openNewGift}
          />
        }
      />
      {gifts.length === 0 && (
        <Card>
          <ListRow
            icon="gift-outline"
            title={t("giftHistory.emptyTitle")}
            subtitle={t("giftHistory.emptyMessage")}
          />
        </Card>
      )}
      <LayoutAnimationConfig skipEntering>
        {visibleGifts.map((gift, index) => (
          <Animated.View
            key={gift.id}
            entering={FadeIn.duration(DURATION_MS.medium)}
            layout={LinearTransition.duration(DURATION_MS.medium)}
          >
            <CardSegment index={index} segmentCount={visibleGifts.length}>
              <GiftRow
                gift={gift}
                occasion={occasions.find(({ id }) => id === gift.occasion_id)}
                onPress={() => sheet.openSheet(gift)}
              />
            </CardSegment>
          </Animated.View>
        ))}
      </LayoutAnimationConfig>
      {visibleGifts.length < gifts.length && (
        <LinkButton
          label={t("giftHistory.showAll", { giftCount: gifts.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {sheet.value && (
        <GiftSheet
          key={sheet.key}
          contact={contact}
          gift={sheet.value}
          isOpen={sheet.isOpen}
          onClose={sheet.closeSheet}
        />
      )}
    </View>
  );
}
