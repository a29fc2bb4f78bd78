import CalendarDays from "lucide-react-native/icons/calendar-days";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import List from "lucide-react-native/icons/list";
import { StyleSheet, View } from "react-native";
import { radii } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import RoundButton from "../common/RoundButton";

const OPTIONS = [
  { mode: "list", icon: List, label: "リスト" },
  { mode: "calendar", icon: CalendarDays, label: "カレンダー" },
  { mode: "grid", icon: LayoutGrid, label: "写真" }
];

export default function ModeControl({ selectedMode, onSelect }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View role="radiogroup" aria-label="表示のしかた" style={styles.control}>
      {OPTIONS.map(({ mode, icon, label }) => (
        <RoundButton
          key={mode}
          role="radio"
          aria-checked={mode === selectedMode}
          icon={icon}
          label={label}
          variant={mode === selectedMode ? "filled" : "neutral"}
          size={38}
          iconSize={19}
          onPress={() => onSelect(mode)}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    control: {
      flexDirection: "row",
      borderRadius: radii.full,
      backgroundColor: colors.surfaceMuted
    }
  });
