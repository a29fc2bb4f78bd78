import { Fragment } from "react";
import { StyleSheet, Text } from "react-native";
import { useThemedStyles } from "../../contexts/ThemeContext";
import AppText from "./AppText";

/** ranges holds sorted, disjoint `{ start, end }` offsets into text, with end exclusive. */
export default function HighlightedText({ text, ranges = [], ...textProps }) {
  const styles = useThemedStyles(createStyles);

  return (
    <AppText {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end, start)}
          <Text style={styles.highlight}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end)}
    </AppText>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    highlight: { color: colors.warning, backgroundColor: colors.warningContainer }
  });
