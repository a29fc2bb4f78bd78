import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing } from "../../constants/theme";
import Button from "../common/Button";
import MessageState from "../common/MessageState";
import Skeleton from "../common/Skeleton";

const SKELETON_ROW_COUNT = 4;

/** The offline, failed, loading or empty state of history, a useSearchHistoryQuery result. */
export default function HistoryPlaceholder({ history, emptyTitle, emptyMessage }) {
  if (history.isPaused || history.isError) {
    return (
      <MessageState
        pose="sleeping"
        title="履歴を読み込めませんでした"
        message="接続をたしかめて、もう一度お試しください。"
        style={styles.message}
      >
        <Button label="もう一度読み込む" variant="tonal" onPress={() => history.refetch()} />
      </MessageState>
    );
  }
  if (history.isPending) {
    return (
      <View accessible role="progressbar" accessibilityLabel="読み込み中" style={styles.skeletons}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Skeleton key={index} height={55} radius={radii.large} />
        ))}
      </View>
    );
  }
  return (
    <MessageState
      pose="searching"
      title={emptyTitle}
      message={emptyMessage}
      style={styles.message}
    />
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, justifyContent: "center", padding: sizes.screenMargin },
  skeletons: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin }
});
