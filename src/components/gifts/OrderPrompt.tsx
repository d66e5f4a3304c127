import type { ReactNode } from "react";

export function OrderPrompt(): ReactNode {
  return null;
}
