import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CALL_STATUS_COLORS } from "@/components/ContactAvatar";
import { Badge } from "@/components/ui/Badge";
import type { CallCycle } from "@/logic/calls";

function getDueText(t: TFunction, daysUntilDue: number): string {
  if (daysUntilDue < 0) return t("calls.due.late", { count: -daysUntilDue });
  if (daysUntilDue === 0) return t("common.today");
  if (daysUntilDue === 1) return t("common.tomorrow");
  return t("calls.due.inDays", { dayCount: daysUntilDue });
}

export function CallDueBadge({
  daysUntilDue,
  status,
}: Pick<CallCycle, "daysUntilDue" | "status">): ReactNode {
  const { t } = useTranslation();
  return <Badge label={getDueText(t, daysUntilDue)} color={CALL_STATUS_COLORS[status]} />;
}
