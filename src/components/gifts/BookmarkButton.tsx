import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";

interface BookmarkButtonProps extends Omit<ComponentProps<typeof IconButton>, "icon" | "label"> {
  productTitle: string;
  isBookmarked: boolean;
}

export function BookmarkButton({
  productTitle,
  isBookmarked,
  ...buttonProps
}: BookmarkButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      role="checkbox"
      aria-checked={isBookmarked}
      icon={isBookmarked ? "bookmark" : "bookmark-outline"}
      label={t("giftIdeas.bookmark.label", { title: productTitle })}
      {...buttonProps}
    />
  );
}
