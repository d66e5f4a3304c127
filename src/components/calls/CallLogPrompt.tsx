import type { ReactNode } from "react";

export function CallLogPrompt(): ReactNode {
  return null;
}
