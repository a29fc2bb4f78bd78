import { useState } from "react";
import { RefreshControl } from "react-native";
import { useTheme } from "../../contexts/ThemeContext";
import { useToast } from "../../contexts/ToastContext";
import { useSyncStatus } from "../../hooks/sync";

/** Pull-to-refresh that runs a sync. On Android the scroll view passes itself in controlProps. */
export default function SyncRefreshControl(controlProps) {
  const { colors } = useTheme();
  const { showToast } = useToast();
  const { requestSync } = useSyncStatus();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshEntries = async () => {
    setIsRefreshing(true);
    const isSynced = await requestSync();
    setIsRefreshing(false);
    if (!isSynced) showToast("同期できませんでした。あとでもう一度お試しください", "error");
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      onRefresh={refreshEntries}
      {...controlProps}
    />
  );
}
