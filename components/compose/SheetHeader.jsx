import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Button from "../common/Button";

export default function SheetHeader({ title, countText, onDone }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title2">
          {title}
        </AppText>
        {countText && (
          <AppText variant="footnote" color="textSecondary">
            {countText}
          </AppText>
        )}
      </View>
      <Button label="完了" size="small" onPress={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  titles: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm
  }
});
