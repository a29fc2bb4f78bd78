import { StyleSheet, View } from "react-native";
import { CompactTextProvider } from "../../contexts/FontScaleContext";
import { useThemedStyles } from "../../contexts/ThemeContext";
import AppText from "./AppText";

/** Equal columns for stats, a list of `{ label, value }`. isCompact is the form inside a notice. */
export default function StatRow({ stats, isCompact = false, style }) {
  const styles = useThemedStyles(createStyles);

  return (
    <CompactTextProvider>
      <View style={[styles.row, style]}>
        {stats.map(({ label, value }, index) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label} ${value}`}
            style={[styles.stat, !isCompact && index > 0 && styles.divided]}
          >
            <AppText
              variant={isCompact ? "numeralM" : "numeralL"}
              color={isCompact ? "textPrimary" : "primary"}
            >
              {value}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="center">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </CompactTextProvider>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: "row" },
    stat: { flex: 1, alignItems: "center" },
    divided: { borderLeftWidth: 1, borderLeftColor: colors.border }
  });
