import MapPin from "lucide-react-native/icons/map-pin";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { shortenPlaceName } from "../../utils/placeName";
import AppText from "../common/AppText";
import IconLabel from "../common/IconLabel";

/** A handwritten time or date, followed by the place when there is one. */
export default function EntryMetadata({ timeText, placeName, isPlaceTruncated = true, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText variant="numeralS" color="textSecondary">
        {timeText}
      </AppText>
      {Boolean(placeName) && (
        <IconLabel
          icon={MapPin}
          label={isPlaceTruncated ? shortenPlaceName(placeName) : placeName}
          variant="footnote"
          numberOfLines={isPlaceTruncated ? 1 : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: spacing.sm }
});
