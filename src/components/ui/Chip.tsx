import type { ReactNode } from "react";
import { useServices } from "@/hooks/use-services";
import { Button } from "./Button";
import type { IconName } from "./Icon";

interface ChipProps {
  label: string;
  selectionMode: "single" | "multiple";
  isSelected: boolean;
  icon?: IconName;
  onPress: () => void;
}

export function Chip({ label, selectionMode, isSelected, icon, onPress }: ChipProps): ReactNode {
  const { haptics } = useServices();
  const isCheckbox = selectionMode === "multiple";

  function handlePress(): void {
    haptics.playSelection();
    onPress();
  }

  return (
    <Button
      role={isCheckbox ? "checkbox" : "radio"}
      aria-checked={isSelected}
      label={label}
      size="small"
      variant={isSelected ? "primary" : "secondary"}
      icon={isCheckbox && isSelected ? "checkmark" : icon}
      onPress={handlePress}
    />
  );
}
