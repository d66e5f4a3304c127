import type { TFunction } from "i18next";
import { z } from "zod";
import type { Translations } from "@/i18n/en";

export type ValidationError = keyof Translations["validation"];
type ValidationKey = `validation.${ValidationError}`;

/** The `message` of every issue that an input schema reports is such a translation key. */
export function getErrorKey(error: ValidationError): ValidationKey {
  return `validation.${error}`;
}

/** Fails the running zod transform with `error`, reported on `field` when the input is an object. */
export function rejectInput(
  context: z.RefinementCtx,
  error: ValidationError,
  field?: string,
): never {
  context.addIssue({ code: "custom", message: getErrorKey(error), path: field ? [field] : [] });
  return z.NEVER;
}

/** Localises the `message` of a schema issue or of a react-hook-form field error. */
export function translateError(t: TFunction, message: string | undefined): string | undefined {
  return message === undefined ? undefined : t(message as ValidationKey);
}
