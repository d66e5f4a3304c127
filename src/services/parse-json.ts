import type { z } from "zod";

/** Returns undefined when `json` is absent, malformed or does not match `schema`. */
export function parseJson<TValue>(
  json: string | null | undefined,
  schema: z.ZodType<TValue>,
): TValue | undefined {
  if (!json) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
