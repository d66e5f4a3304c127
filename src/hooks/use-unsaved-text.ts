import { createContext, useContext, useEffect, useEffectEvent } from "react";

/** Provided by a screen that a sync can replace while one of its editors is open. */
export const UnsavedTextContext = createContext<((text: string) => void) | null>(null);

/** Passes `text` to the `UnsavedTextContext` callback if the caller unmounts while `isUnsaved`. */
export function useUnsavedText(text: string, isUnsaved: boolean): void {
  const onUnsavedText = useContext(UnsavedTextContext);
  const reportText = useEffectEvent(() => {
    if (isUnsaved) onUnsavedText?.(text.trim());
  });
  useEffect(() => {
    return () => reportText();
  }, []);
}
