import { Image } from "expo-image";
import { type ReactNode, useEffect, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { useIsOnline } from "@/hooks/use-is-online";
import { useServices } from "@/hooks/use-services";
import { applyOpacity } from "@/theme/colors";
import { DURATION_MS, ICON_SIZE, RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

export const HERO_ASPECT_RATIO = 1.6;

const PLACEHOLDER_ICON_SIZES = { thumbnail: ICON_SIZE.large, card: 48, hero: 72 };

interface ProductImageProps {
  /** Null for a gift that is not from the catalogue. */
  productId: string | null;
  variant: keyof typeof PLACEHOLDER_ICON_SIZES;
  style?: StyleProp<ViewStyle>;
}

/** Decorative. Loads through our API, so that browsing never contacts a partner. */
export function ProductImage({ productId, variant, style }: ProductImageProps): ReactNode {
  const { colors } = useTheme();
  const { apiUrl } = useServices();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (isOnline) setHasFailed(false);
  }, [isOnline]);

  const frameStyle = [styles.frame, styles[variant], style];
  if (productId === null || hasFailed) {
    return (
      <View
        testID="product-placeholder"
        style={[frameStyle, { backgroundColor: applyOpacity(colors.accent, 0.16) }]}
      >
        <Icon name="gift-outline" color="link" size={PLACEHOLDER_ICON_SIZES[variant]} />
      </View>
    );
  }

  const source = { uri: `${apiUrl}/products/${encodeURIComponent(productId)}/image` };
  return (
    <View aria-hidden style={[frameStyle, { backgroundColor: colors.white }]}>
      {variant === "hero" && <Image source={source} contentFit="fill" style={styles.backdrop} />}
      <Image
        source={source}
        contentFit="contain"
        transition={DURATION_MS.short}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  thumbnail: { width: 48, aspectRatio: 1, borderRadius: RADIUS.button },
  card: { aspectRatio: 1 },
  hero: { aspectRatio: HERO_ASPECT_RATIO, borderRadius: RADIUS.sheet },
  // The magnified corner extends the image's background across the frame without cropping the product.
  backdrop: {
    position: "absolute",
    inset: 0,
    transformOrigin: "top left",
    transform: [{ scale: 40 }],
  },
});
