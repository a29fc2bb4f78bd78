import { StyleSheet, View } from "react-native";

/** Wraps chips into rows. The chips' touch targets supply the space between rows. */
export default function ChipGroup({ isCentered = false, style, children }) {
  return <View style={[styles.group, isCentered && styles.centered, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  centered: { justifyContent: "center" }
});
