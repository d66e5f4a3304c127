import type { ReactNode } from "react";
import { Modal, Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";

interface OverlayProps {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** Shows its children above every screen, and above overlays that were mounted earlier. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const content = (
    <GestureHandlerRootView style={styles.content} onAccessibilityEscape={onClose}>
      {children}
    </GestureHandlerRootView>
  );

  // While iOS dismisses a Modal it cannot present another, nor the browser or the share sheet.
  if (Platform.OS === "ios") {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
