import type { ReactNode } from "react";
import { Switch } from "react-native";
import { useTheme } from "@/theme/use-theme";
import { ListRow } from "./ListRow";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessory={
        <Switch
          // Unlike View, Switch does not map aria-label to the native property.
          accessibilityLabel={title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.borderStrong, true: colors.accent }}
          ios_backgroundColor={colors.borderStrong}
          thumbColor={colors.white}
        />
      }
    />
  );
}
