import { useIsFocused } from "@react-navigation/native";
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
  // A notification can open another screen. The sheet then waits until its own is focused again.
  const isVisible = useIsFocused() && isOpen;
  const isMotionReduced = useReducedMotion();
  const [isMounted, setIsMounted] = useState(isVisible);
  // A closing sheet keeps its last content, although the caller has already cleared its state.
  const lastVisibleContent = useRef(content);

  useEffect(() => {
    if (isVisible) {
      lastVisibleContent.current = content;
    }
  });

  useEffect(() => {
    if (isVisible) {
      setIsMounted(true);
      return;
    }
    const timeout = setTimeout(() => setIsMounted(false), DURATION_MS.medium);
    return () => clearTimeout(timeout);
  }, [isVisible]);

  const isClosing = !isVisible && isMounted && !isMotionReduced;
  if (!isVisible && !isClosing) {
    return null;
  }
  const panelContent = isVisible ? content : lastVisibleContent.current;
  return (
    <Overlay label={panelContent.title} onClose={onClose}>
      <SheetPanel {...panelContent} isOpen={isVisible} onClose={onClose} />
    </Overlay>
  );
}
