import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { useBottomPadding } from "@/hooks/use-bottom-padding";
import { useSnackbarOffset } from "@/hooks/use-snackbar-offset";
import { applyOpacity } from "@/theme/colors";
import { RADIUS, SCREEN_PADDING, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

export const ADD_BUTTON_SIZE = 56;

export function AddContactButton(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const bottom = useBottomPadding();
  const boxShadow = `0 6px 18px ${applyOpacity(colors.accent, 0.4)}`;
  useSnackbarOffset(ADD_BUTTON_SIZE + SPACE.md);
  return (
    <IconButton
      icon="add"
      iconSize={ADD_BUTTON_SIZE / 2}
      color="textOnAccent"
      label={t("common.noContacts.add")}
      onPress={() => navigation.navigate("ContactEdit")}
      style={[styles.button, { bottom, boxShadow, backgroundColor: colors.accent }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SCREEN_PADDING + SPACE.xs,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADIUS.round,
  },
});
