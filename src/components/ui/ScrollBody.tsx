import { type ComponentProps, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useBottomPadding } from "@/hooks/use-bottom-padding";
import { useScrollEdges } from "@/hooks/use-scroll-edges";
import { SCREEN_PADDING, SPACE } from "@/theme/metrics";
import { ScreenFooter } from "./ScreenFooter";
import { ScrollDivider } from "./ScrollDivider";

interface ScrollBodyProps extends ComponentProps<typeof KeyboardAwareScrollView> {
  /** The main button. It stays visible above the keyboard and the home indicator. */
  footer?: ReactNode;
}

/** A screen's scrolling content. It keeps the focused field and its error above the keyboard. */
export function ScrollBody({
  footer,
  contentContainerStyle,
  onScroll,
  ...viewProps
}: ScrollBodyProps): ReactNode {
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const { hasContentAbove, hasContentBelow, scrollProps } = useScrollEdges();
  return (
    <>
      <ScrollDivider isVisible={hasContentAbove} />
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={footerHeight + SPACE.xxxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? SCREEN_PADDING : bottomPadding },
          contentContainerStyle,
        ]}
        {...scrollProps}
        onScroll={(event) => {
          scrollProps.onScroll(event);
          onScroll?.(event);
        }}
        {...viewProps}
      />
      {footer && (
        <ScreenFooter hasDivider={hasContentBelow} onHeightChange={setFooterHeight}>
          {footer}
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingTop: SPACE.xs },
});
