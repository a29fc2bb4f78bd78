import Heart from "lucide-react-native/icons/heart";
import { useTimelineParams } from "../../hooks/timeline";
import RoundButton from "../common/RoundButton";

export default function FavoriteFilterButton() {
  const { filter, setFavoriteOnly } = useTimelineParams();
  const { isFavoriteOnly } = filter;

  return (
    <RoundButton
      role="switch"
      aria-checked={isFavoriteOnly}
      icon={Heart}
      label="お気に入りだけ見る"
      variant="plain"
      color={isFavoriteOnly ? "primary" : "textSecondary"}
      isFilled={isFavoriteOnly}
      onPress={() => setFavoriteOnly(!isFavoriteOnly)}
    />
  );
}
