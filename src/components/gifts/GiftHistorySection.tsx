import type { ReactNode } from "react";
import type { Contact } from "@/logic/records";

export function GiftHistorySection(_props: { contact: Contact }): ReactNode {
  return null;
}
