import { type ReactNode, useSyncExternalStore } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { NotificationCard } from "@/components/reminders/NotificationCard";
import { IconCircle } from "@/components/ui/IconCircle";
import { LinkButton } from "@/components/ui/LinkButton";
import { Touchable } from "@/components/ui/Touchable";
import { CALL_ACTIONS } from "@/services/notifications/push-gateway";
import { applyOpacity, COLORS } from "@/theme/colors";
import { RADIUS, SPACE } from "@/theme/metrics";
import { ColorSchemeContext } from "@/theme/use-theme";
import type { DeliveredNotification, FakePushGateway } from "../fakes/fake-push-gateway";

interface BannerProps {
  gateway: FakePushGateway;
  notification: DeliveredNotification;
}

function NotificationBanner({ gateway, notification }: BannerProps): ReactNode {
  const labels = gateway.getLabels();
  return (
    <Animated.View role="article" entering={FadeInUp} style={styles.banner}>
      <Touchable onPress={() => gateway.emitResponse(notification)}>
        <NotificationCard title={notification.title} body={notification.body} timeLabel="Dearday" />
      </Touchable>
      {notification.hasCallActions && labels && (
        <View style={styles.actions}>
          {CALL_ACTIONS.map((action) => (
            <LinkButton
              key={action}
              label={labels.actionTitles[action]}
              onPress={() => gateway.emitResponse(notification, action)}
            />
          ))}
        </View>
      )}
      <Touchable
        aria-label="Dismiss notification"
        onPress={() => gateway.dismissDelivered(notification.id)}
        style={styles.dismissButton}
      >
        <IconCircle icon="close" color="text" size={24} />
      </Touchable>
    </Animated.View>
  );
}

/** Stands in for the phone's notification tray. A banner stays until it is tapped or dismissed. */
export function NotificationBanners({ gateway }: Pick<BannerProps, "gateway">): ReactNode {
  const { top } = useSafeAreaInsets();
  const notifications = useSyncExternalStore(gateway.subscribeToDelivered, gateway.getDelivered);
  if (notifications.length === 0) return null;
  return (
    <ColorSchemeContext value="light">
      <ScrollView
        role="region"
        aria-label="Notification tray"
        style={[styles.tray, { top }]}
        contentContainerStyle={styles.trayContent}
      >
        {notifications.map((notification) => (
          <NotificationBanner key={notification.id} gateway={gateway} notification={notification} />
        ))}
      </ScrollView>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  tray: { position: "absolute", left: 0, right: 0, maxHeight: "70%" },
  trayContent: {
    flexDirection: "column-reverse",
    gap: SPACE.md,
    padding: SPACE.md,
    paddingBottom: SPACE.lg,
  },
  banner: {
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.light.white,
    boxShadow: `0 2px 12px ${applyOpacity(COLORS.light.backdrop, 0.35)}`,
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.sm,
    borderTopWidth: 1,
    borderColor: COLORS.light.border,
  },
  dismissButton: { position: "absolute", top: -SPACE.sm, left: -SPACE.sm },
});
