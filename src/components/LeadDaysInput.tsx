import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_LEAD_DAYS } from "@/logic/limits";
import { SPACE } from "@/theme/metrics";
import { Chip } from "./ui/Chip";
import { IconButton } from "./ui/IconButton";
import { InputFrame } from "./ui/InputFrame";
import { ThemedText } from "./ui/ThemedText";
import { WrappingRow } from "./ui/WrappingRow";

const PRESET_LEAD_DAYS = [0, 7, 14, 30];

export function formatLeadDays(t: TFunction, leadDays: number): string {
  return leadDays === 0
    ? t("common.leadDays.off")
    : t("common.leadDays.before", { count: leadDays });
}

interface LeadDaysInputProps {
  leadDays: number;
  onChange: (leadDays: number) => void;
}

export function LeadDaysInput({ leadDays, onChange }: LeadDaysInputProps): ReactNode {
  const { t } = useTranslation();
  const valueText = formatLeadDays(t, leadDays);
  return (
    <View style={styles.container}>
      <InputFrame>
        <IconButton
          icon="remove"
          color="link"
          label={t("common.leadDays.decrease")}
          accessibilityValue={{ text: valueText }}
          disabled={leadDays <= 0}
          onPress={() => onChange(leadDays - 1)}
        />
        <ThemedText align="center" style={styles.value}>
          {valueText}
        </ThemedText>
        <IconButton
          icon="add"
          color="link"
          label={t("common.leadDays.increase")}
          accessibilityValue={{ text: valueText }}
          disabled={leadDays >= MAX_LEAD_DAYS}
          onPress={() => onChange(leadDays + 1)}
        />
      </InputFrame>
      <WrappingRow role="radiogroup">
        {PRESET_LEAD_DAYS.map((count) => (
          <Chip
            key={count}
            selectionMode="single"
            label={count === 0 ? t("common.leadDays.presetOff") : t("common.days", { count })}
            isSelected={count === leadDays}
            onPress={() => onChange(count)}
          />
        ))}
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm },
  value: { flex: 1 },
});
