import { z } from "zod";
import type { LocalValue } from "@/stores/local-values";
import { useLocalValue } from "./use-local-value";

export const APPEARANCES = ["system", "light", "dark"] as const;

export type Appearance = (typeof APPEARANCES)[number];

const APPEARANCE: LocalValue<Appearance> = {
  name: "appearance",
  scope: "device",
  schema: z.enum(APPEARANCES),
  defaultValue: "system",
};

export function useAppearance(): [Appearance, (appearance: Appearance) => void] {
  return useLocalValue(APPEARANCE);
}
