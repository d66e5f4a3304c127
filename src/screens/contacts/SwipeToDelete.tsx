import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "@/components/ui/Icon";
import { ThemedText } from "@/components/ui/ThemedText";
import { Touchable } from "@/components/ui/Touchable";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

interface SwipeToDeleteProps {
  /** Changing this to false closes the row. */
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({
  isOpen,
  onOpenChange,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    if (!isOpen) return;
    return () => swipeableRef.current?.close();
  }, [isOpen]);

  function renderDeleteButton(): ReactNode {
    return (
      <View aria-hidden={!isOpen} style={{ backgroundColor: colors.danger }}>
        <Touchable
          aria-label={t("common.delete")}
          disabled={!isOpen}
          onPress={onDelete}
          style={styles.deleteButton}
        >
          <Icon name="trash-outline" color="textOnDanger" />
          {!isNarrow && (
            <ThemedText variant="smallStrong" color="textOnDanger">
              {t("common.delete")}
            </ThemedText>
          )}
        </Touchable>
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableWillClose={() => onOpenChange(false)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  // About as wide as the avatar that it displaces, so the name stays readable.
  deleteButton: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minWidth: 60,
    paddingHorizontal: SPACE.sm,
  },
});
