import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useEntry } from "../../hooks/entries";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Decoration from "../common/Decoration";
import Mascot from "../common/Mascot";
import SectionHeading from "../common/SectionHeading";
import CompactEntryCard from "../entry/CompactEntryCard";
import AnswerCard from "./AnswerCard";
import DateRangeBadge from "./DateRangeBadge";

export default function CitedAnswer({ searchQuery, onAskAnother }) {
  const { answer, citedEntryIds, dateRange } = searchQuery;

  return (
    <>
      <AnswerCard>
        <View style={styles.summary}>
          <Decoration>
            <Mascot pose="waving" size={56} style={styles.mascot} />
          </Decoration>
          <View style={styles.summaryText}>
            <AppText variant="label">{`${citedEntryIds.length}件の記録から見つけました`}</AppText>
            <DateRangeBadge dateRange={dateRange} />
          </View>
        </View>
        <AppText selectable variant="note" style={styles.answer}>
          {answer}
        </AppText>
      </AnswerCard>
      <View style={styles.citations}>
        <SectionHeading>もとになったひとこま</SectionHeading>
        {citedEntryIds.map((entryId) => (
          <CitedEntry key={entryId} entryId={entryId} />
        ))}
        {onAskAnother && <Button label="ほかの質問をする" variant="text" onPress={onAskAnother} />}
      </View>
    </>
  );
}

function CitedEntry({ entryId }) {
  const { entry } = useEntry(entryId);
  return entry && <CompactEntryCard entry={entry} />;
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  mascot: { marginLeft: -6 },
  summaryText: { flex: 1, alignItems: "flex-start", gap: spacing.xs },
  answer: { lineHeight: 28 },
  citations: { gap: spacing.sm }
});
