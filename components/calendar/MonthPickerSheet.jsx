import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { getMonth, getYear, listMonths } from "../../utils/calendar";
import { formatJapaneseMonth, formatJapaneseYearMonth } from "../../utils/dateFormat";
import { groupEntries, listEntriesInPeriod } from "../../utils/entryQueries";
import AppText from "../common/AppText";
import BottomSheet from "../common/BottomSheet";
import Button from "../common/Button";
import PeriodCell from "./PeriodCell";
import PeriodStepper from "./PeriodStepper";

export default function MonthPickerSheet({ isVisible, onClose, ...optionsProps }) {
  return (
    <BottomSheet isVisible={isVisible} label="月をえらぶ" onClose={onClose}>
      <MonthOptions {...optionsProps} />
      <Button label="とじる" variant="neutral" onPress={onClose} />
    </BottomSheet>
  );
}

function MonthOptions({ entries, selectedMonth, lastMonth, onSelect }) {
  const [year, setYear] = useState(getYear(selectedMonth));
  const entriesByMonth = useMemo(
    () =>
      groupEntries(listEntriesInPeriod(entries, String(year)), (entry) =>
        getMonth(entry.localDate)
      ),
    [entries, year]
  );

  return (
    <View>
      <PeriodStepper
        unitName="年"
        hasNext={year < getYear(lastMonth)}
        onStep={(yearCount) => setYear(year + yearCount)}
      >
        <AppText role="heading" aria-label={`${year}年`} variant="numeralL">
          {year}
        </AppText>
      </PeriodStepper>
      <View style={styles.months}>
        {listMonths(year).map((month) => (
          <View key={month} style={styles.month}>
            <PeriodCell
              name={formatJapaneseYearMonth(month)}
              caption={formatJapaneseMonth(month)}
              captionVariant="label"
              captionColor={month > lastMonth ? "textSecondary" : "textPrimary"}
              captionStyle={styles.caption}
              entries={entriesByMonth.get(month)}
              size="month"
              isSelected={month === selectedMonth}
              disabled={month > lastMonth}
              onPress={() => onSelect(month)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: "row", flexWrap: "wrap", marginTop: spacing.sm, marginHorizontal: -5 },
  month: { width: "25%", padding: 3 },
  caption: { paddingVertical: spacing.xs }
});
