import { Platform, RefreshControl } from "react-native";
import { useToast } from "../../contexts/ToastContext";
import { useRefreshMutation } from "../../hooks/sync";

// Android's indicator casts a shadow even when transparent, so it moves above the clipped area.
const HIDDEN_INDICATOR_PROPS = Platform.select({
  ios: { tintColor: "transparent" },
  android: { progressViewOffset: -1000 }
});

/**
 * The pull-to-refresh gesture, which runs a sync; RefreshIndicator shows its progress.
 * On Android the scroll view passes itself in controlProps.
 */
export default function SyncRefreshControl(controlProps) {
  const { showToast } = useToast();
  const { mutateAsync: requestSync, isPending } = useRefreshMutation();

  const refreshEntries = async () => {
    const isSynced = await requestSync();
    if (!isSynced) showToast("同期できませんでした。あとでもう一度お試しください", "error");
  };

  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={refreshEntries}
      {...HIDDEN_INDICATOR_PROPS}
      {...controlProps}
    />
  );
}
