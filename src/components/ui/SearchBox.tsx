import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ICON_SIZE } from "@/theme/metrics";
import { IconButton } from "./IconButton";
import { TextBox } from "./TextField";

interface SearchBoxProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchBox({ label, query, onChange }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextBox
      role="searchbox"
      label={label}
      placeholder={label}
      icon="search"
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        query !== "" && (
          <IconButton
            icon="close-circle"
            iconSize={ICON_SIZE.medium}
            color="textSecondary"
            label={t("common.clear")}
            onPress={() => onChange("")}
          />
        )
      }
    />
  );
}
