import { type ReactNode, useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { DURATION_MS } from "@/theme/metrics";
import { Overlay } from "./Overlay";
import { type SheetContent, SheetPanel } from "./SheetPanel";

export interface SheetVisibility {
  isOpen: boolean;
  /** Called for the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
}

/** The content is mounted only while the sheet is visible, so its state resets on each opening. */
export function BottomSheet({
  isOpen,
  onClose,
  ...content
}: SheetVisibility & SheetContent): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [isMounted, setIsMounted] = useState(isOpen);
  // A closing sheet keeps its last content, although the caller has already cleared its state.
  const lastOpenContent = useRef(content);

  useEffect(() => {
    if (isOpen) {
      lastOpenContent.current = content;
    }
  });

  useEffect(() => {
    if (isOpen) {
      setIsMounted(true);
      return;
    }
    const timeout = setTimeout(() => setIsMounted(false), DURATION_MS.medium);
    return () => clearTimeout(timeout);
  }, [isOpen]);

  const isClosing = !isOpen && isMounted && !isMotionReduced;
  if (!isOpen && !isClosing) {
    return null;
  }
  const visibleContent = isOpen ? content : lastOpenContent.current;
  return (
    <Overlay label={visibleContent.title} onClose={onClose}>
      <SheetPanel {...visibleContent} isOpen={isOpen} onClose={onClose} />
    </Overlay>
  );
}
