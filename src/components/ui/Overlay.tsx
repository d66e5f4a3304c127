import { type ReactNode, useLayoutEffect } from "react";
import { Keyboard, Modal, Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";

interface OverlayProps {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

// While iOS dismisses a Modal it cannot present another, nor the browser or the share sheet.
function WindowOverlay({ onClose, children }: OverlayProps): ReactNode {
  // A covered input would keep the focus. This runs before an input among the children receives it.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      {/* onAccessibilityEscape alone does not exempt a view from flattening. */}
      <GestureHandlerRootView
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.content}
      >
        {children}
      </GestureHandlerRootView>
    </FullWindowOverlay>
  );
}

function ModalOverlay({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.content}>{children}</GestureHandlerRootView>
    </Modal>
  );
}

/** Shows its children above every screen, and above overlays that were mounted earlier. */
export const Overlay = Platform.OS === "ios" ? WindowOverlay : ModalOverlay;

const styles = StyleSheet.create({
  content: { flex: 1 },
});
