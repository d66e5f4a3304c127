import type { ReactNode } from "react";

export function PermissionPrompt(): ReactNode {
  return null;
}
