import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { INTERESTS, type Interest } from "@/logic/records";
import { Chip } from "./ui/Chip";
import { Field } from "./ui/Field";
import type { IconName } from "./ui/Icon";
import { LinkButton } from "./ui/LinkButton";
import { WrappingRow } from "./ui/WrappingRow";

const COMMON_INTERESTS: readonly Interest[] = ["hiking", "reading", "cooking", "music", "travel"];

const INTEREST_ICONS: Record<Interest, IconName> = {
  hiking: "trail-sign-outline",
  camping: "bonfire-outline",
  reading: "book-outline",
  cycling: "bicycle-outline",
  running: "walk-outline",
  fitness: "barbell-outline",
  yoga: "body-outline",
  football: "football-outline",
  water_sports: "boat-outline",
  winter_sports: "snow-outline",
  travel: "airplane-outline",
  cooking: "restaurant-outline",
  baking: "egg-outline",
  barbecue: "flame-outline",
  coffee: "cafe-outline",
  tea: "leaf-outline",
  wine: "wine-outline",
  beer_spirits: "beer-outline",
  sweets: "ice-cream-outline",
  gardening: "flower-outline",
  interior_design: "home-outline",
  diy: "hammer-outline",
  arts_crafts: "color-palette-outline",
  photography: "camera-outline",
  music: "musical-notes-outline",
  movies: "film-outline",
  video_games: "game-controller-outline",
  board_games: "dice-outline",
  technology: "hardware-chip-outline",
  wellness: "water-outline",
  fashion: "shirt-outline",
  pets: "paw-outline",
};

interface InterestsFieldProps {
  interests: readonly Interest[];
  onChange: (interests: Interest[]) => void;
}

export function InterestsField({ interests, onChange }: InterestsFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The initial selection comes first and keeps its position when it is deselected.
  const [initialInterests] = useState(interests);
  const visibleInterests = new Set([
    ...initialInterests,
    ...COMMON_INTERESTS,
    ...(isExpanded ? INTERESTS : interests),
  ]);

  function toggleInterest(interest: Interest): void {
    const isSelected = interests.includes(interest);
    onChange(
      isSelected ? interests.filter((other) => other !== interest) : [...interests, interest],
    );
  }

  return (
    <Field label={t("common.interests.label")}>
      <WrappingRow>
        {[...visibleInterests].map((interest) => (
          <Chip
            key={interest}
            selectionMode="multiple"
            label={t(`labels.interest.${interest}`)}
            icon={INTEREST_ICONS[interest]}
            isSelected={interests.includes(interest)}
            onPress={() => toggleInterest(interest)}
          />
        ))}
        {!isExpanded && (
          <LinkButton label={t("common.interests.showAll")} onPress={() => setIsExpanded(true)} />
        )}
      </WrappingRow>
    </Field>
  );
}
