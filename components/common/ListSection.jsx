import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { spacing } from "../../constants/theme";
import Card from "./Card";
import SectionHeading from "./SectionHeading";

/** A card of rows with a divider between its direct children, under an optional title. */
export default function ListSection({ title, children }) {
  return (
    <View style={styles.section}>
      {title && <SectionHeading>{title}</SectionHeading>}
      <Card style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  rows: { paddingVertical: 0 }
});
