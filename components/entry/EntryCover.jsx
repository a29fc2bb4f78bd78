import PenLine from "lucide-react-native/icons/pen-line";
import { StyleSheet, View } from "react-native";
import { iconSizes, tones } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { hasPhotos } from "../../utils/entryQueries";
import Icon from "../common/Icon";
import EntryPhoto from "../photo/EntryPhoto";

/** The entry's first photo or, when it has none, a pen in tone. */
export default function EntryCover({ entry, tone = "neutral", style }) {
  const { colors } = useTheme();
  if (hasPhotos(entry)) return <EntryPhoto photoId={entry.photoIds[0]} style={style} />;

  return (
    <View style={[styles.cover, { backgroundColor: colors[tones[tone].fill] }, style]}>
      <Icon icon={PenLine} size={iconSizes.bar} color={tones[tone].content} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: "center", justifyContent: "center" }
});
