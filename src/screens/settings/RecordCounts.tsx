import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/Badge";
import { WrappingRow } from "@/components/ui/WrappingRow";
import { useFormats } from "@/hooks/use-formats";
import { useRecords } from "@/hooks/use-records";
import { resolveOccasions } from "@/logic/occasions";

/** One badge for each kind of record that the account holds. */
export function RecordCounts(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const records = useRecords();
  if (records.contacts.length === 0) return null;

  const groups = [
    { kind: "contacts", icon: "people", color: "link", count: records.contacts.length },
    {
      kind: "occasions",
      icon: "balloon",
      color: "occasion",
      count: resolveOccasions(records).length,
    },
    { kind: "notes", icon: "document-text", color: "call", count: records.notes.length },
    { kind: "gifts", icon: "gift", color: "gift", count: records.gifts.length },
  ] as const;

  return (
    <WrappingRow>
      {groups
        .filter(({ count }) => count > 0)
        .map(({ kind, icon, color, count }) => (
          <Badge
            key={kind}
            icon={icon}
            color={color}
            label={t(`settings.counts.${kind}`, { count, number: formatNumber(count) })}
          />
        ))}
    </WrappingRow>
  );
}
