import type { TFunction } from "i18next";
import type { Relation } from "@/logic/records";

/** "Friend · {detail}". The relation "other" and an empty `detail` are omitted. */
export function formatRelationLine(t: TFunction, relation: Relation, detail: string): string {
  if (relation === "other") return detail;
  const relationText = t(`labels.relation.${relation}`);
  return detail === "" ? relationText : `${relationText} · ${detail}`;
}
