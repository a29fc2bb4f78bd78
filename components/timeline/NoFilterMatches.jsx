import Heart from "lucide-react-native/icons/heart";
import { useTimelineParams } from "../../hooks/timeline";
import Button from "../common/Button";
import TimelineMessage from "./TimelineMessage";

const NO_FAVORITES = {
  badgeIcon: Heart,
  title: "お気に入りは\nまだありません",
  message: "ひとこまのハートを押すと、\nここにならびます。"
};
const NO_MATCHES = { title: "あてはまるひとこまは\nありません" };

export default function NoFilterMatches() {
  const { filter, clearFilter } = useTimelineParams();

  return (
    <TimelineMessage pose="searching" {...(filter.tag || filter.month ? NO_MATCHES : NO_FAVORITES)}>
      <Button label="すべてのひとこまを見る" variant="tonal" onPress={clearFilter} />
    </TimelineMessage>
  );
}
