import type { ReactNode } from "react";

export function SyncProblemBanner(): ReactNode {
  return null;
}
