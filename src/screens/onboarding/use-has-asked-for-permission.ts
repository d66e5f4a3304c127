import { z } from "zod";
import { useLocalValue } from "@/hooks/use-local-value";
import type { LocalValue } from "@/stores/local-values";

const HAS_ASKED_FOR_PERMISSION: LocalValue<boolean> = {
  name: "has-asked-for-notification-permission",
  scope: "account",
  schema: z.boolean(),
  defaultValue: false,
};

/** The system's permission cannot tell this: it stays "undetermined" after "Not now". */
export function useHasAskedForPermission(): [boolean, (hasAsked: boolean) => void] {
  return useLocalValue(HAS_ASKED_FOR_PERMISSION);
}
