import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useEntries } from "../../hooks/entries";
import { formatTag } from "../../utils/entryFormat";
import { findRelatedEntries } from "../../utils/entryQueries";
import SectionHeading from "../common/SectionHeading";
import CompactEntryCard from "./CompactEntryCard";

export default function RelatedEntries({ entry }) {
  const { entries } = useEntries();
  const related = useMemo(() => findRelatedEntries(entries, entry), [entries, entry]);
  if (!related) return null;

  return (
    <View style={styles.section}>
      <SectionHeading>{`${formatTag(related.tag)} のひとこま`}</SectionHeading>
      {related.entries.map((relatedEntry) => (
        <CompactEntryCard key={relatedEntry.id} entry={relatedEntry} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.md }
});
