import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LinkButton } from "@/components/ui/LinkButton";
import { ThemedText } from "@/components/ui/ThemedText";

const MAX_UNCOLLAPSED_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 3;

/** Collapses a long description, which would push the delivery address far below the screen. */
export function ProductDescription({ description }: { description: string }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = description.length > MAX_UNCOLLAPSED_LENGTH && !isExpanded;
  return (
    <View>
      <ThemedText
        color="textSecondary"
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {description}
      </ThemedText>
      {isCollapsed && (
        <LinkButton
          icon="chevron-down"
          label={t("product.readMore")}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
