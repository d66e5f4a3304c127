import { useTranslation } from "react-i18next";
import { useFormats } from "@/hooks/use-formats";
import { type Budget, UNLIMITED_BUDGET } from "@/logic/gift-search";

export function useBudgetLabel(): (budget: Budget) => string {
  const { t } = useTranslation();
  const { formatAmount } = useFormats();
  return ({ minCents, maxCents }) => {
    const amounts = { min: formatAmount(minCents), max: formatAmount(maxCents) };
    const hasMin = minCents > UNLIMITED_BUDGET.minCents;
    const hasMax = maxCents < UNLIMITED_BUDGET.maxCents;
    if (hasMin && hasMax) return t("giftIdeas.budget.range", amounts);
    if (hasMin) return t("giftIdeas.budget.from", amounts);
    return hasMax ? t("giftIdeas.budget.upTo", amounts) : t("giftIdeas.budget.unlimited");
  };
}
