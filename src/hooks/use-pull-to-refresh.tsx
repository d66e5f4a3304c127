import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useTheme } from "@/theme/use-theme";
import { useStores } from "./use-stores";

/** Returns the `refreshControl` of a list that shows synced records. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { sync } = useStores();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await sync.getState().syncNow();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceElevated}
    />
  );
}
