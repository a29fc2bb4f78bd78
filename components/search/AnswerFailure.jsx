import CircleAlert from "lucide-react-native/icons/circle-alert";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { StyleSheet } from "react-native";

import { HTTP_STATUS } from "../../api/client";
import { spacing } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/announcement";
import { useIsOnline } from "../../hooks/network";
import Button from "../common/Button";
import Card from "../common/Card";
import MessageState from "../common/MessageState";

const TITLE = "うまくさがせませんでした";

export default function AnswerFailure({ error, onRetry, onShowKeywordMatches }) {
  const isOnline = useIsOnline();
  useAnnouncement(TITLE);
  // Without a response the phone cannot know whether the server counted the search.
  const message =
    error.status === HTTP_STATUS.noResponse
      ? "通信がとぎれました。\n接続をたしかめて、お試しください。"
      : "少し時間をおいて、お試しください。\n今回の検索は、回数に数えていません。";

  return (
    <Card style={styles.card}>
      <MessageState pose="sleeping" badgeIcon={CircleAlert} title={TITLE} message={message}>
        <Button label="もう一度きく" icon={RotateCw} disabled={!isOnline} onPress={onRetry} />
        {onShowKeywordMatches && (
          <Button label="キーワードでさがす" variant="text" onPress={onShowKeywordMatches} />
        )}
      </MessageState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, paddingTop: spacing.xxxl, paddingBottom: spacing.md }
});
