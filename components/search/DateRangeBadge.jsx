import CalendarRange from "lucide-react-native/icons/calendar-range";
import { StyleSheet } from "react-native";

import { radii, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { formatDateRange } from "../../utils/searchFormat";
import IconLabel from "../common/IconLabel";

export default function DateRangeBadge({ dateRange }) {
  const styles = useThemedStyles(createStyles);
  if (!dateRange) return null;

  return (
    <IconLabel
      icon={CalendarRange}
      label={formatDateRange(dateRange)}
      variant="chip"
      color="onPrimaryContainer"
      style={styles.badge}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    badge: {
      maxWidth: "100%",
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
      borderRadius: radii.medium,
      backgroundColor: colors.primaryContainer
    }
  });
