import { useAnnouncement } from "../../hooks/announcement";
import { useIsOnline } from "../../hooks/network";
import Button from "../common/Button";
import MessageState from "../common/MessageState";

const OFFLINE_TEXT = {
  title: "オフラインです",
  message: "つながってから、\nもう一度お試しください。"
};

export default function TransferFailure({
  title,
  message,
  retryLabel = "もう一度ためす",
  onRetry,
  onClose
}) {
  const isOnline = useIsOnline();
  useAnnouncement(title);

  return (
    <MessageState
      pose="sleeping"
      mascotSize={120}
      {...(isOnline ? { title, message } : OFFLINE_TEXT)}
    >
      <Button label={retryLabel} disabled={!isOnline} onPress={onRetry} />
      <Button variant="text" label="とじる" onPress={onClose} />
    </MessageState>
  );
}
