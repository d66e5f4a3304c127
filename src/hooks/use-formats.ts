import { FORMATS, type Formats } from "@/i18n/formats";
import { useSettings } from "./use-records";

export function useFormats(): Formats {
  return FORMATS[useSettings().locale];
}
