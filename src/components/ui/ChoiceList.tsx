import type { ReactNode } from "react";
import { View } from "react-native";
import { CardList } from "./Card";
import { Icon, type IconName } from "./Icon";
import { ListRow } from "./ListRow";

export interface Choice<TValue> {
  value: TValue;
  label: string;
  description?: string;
  icon?: IconName;
}

export interface ChoiceListProps<TValue> {
  title: string;
  choices: readonly Choice<TValue>[];
  selectedValue: TValue | undefined;
  onSelect: (value: TValue) => void;
}

export function ChoiceList<TValue extends string | number | null>({
  title,
  choices,
  selectedValue,
  onSelect,
}: ChoiceListProps<TValue>): ReactNode {
  return (
    <View role="radiogroup" aria-label={title}>
      <CardList>
        {choices.map(({ value, label, description, icon }) => {
          const isSelected = value === selectedValue;
          return (
            <ListRow
              key={String(value)}
              role="radio"
              aria-checked={isSelected}
              title={label}
              titleVariant={isSelected ? "bodyStrong" : "body"}
              subtitle={description}
              icon={icon}
              accessory={
                <Icon
                  name={isSelected ? "radio-button-on" : "radio-button-off"}
                  color={isSelected ? "accent" : "textSecondary"}
                />
              }
              onPress={() => onSelect(value)}
            />
          );
        })}
      </CardList>
    </View>
  );
}
