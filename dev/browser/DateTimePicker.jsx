import {
  getDate,
  getDaysInMonth,
  getHours,
  getMinutes,
  getYear,
  min,
  setDate,
  setHours,
  setMinutes,
  setMonth,
  setYear,
  startOfDay,
  startOfHour,
  startOfMinute,
  startOfMonth,
  startOfYear
} from "date-fns";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "../../components/common/AppText";
import { radii, sizes, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";

const ROW_HEIGHT = sizes.touchTarget;
const ROW_OFFSETS = [-2, -1, 0, 1, 2];
const ROW_VARIANTS = ["title2", "body", "footnote"];

const DATE_COLUMNS = [
  {
    name: "年",
    suffix: "年",
    width: 88,
    getRange: () => [1950, getYear(new Date())],
    getNumber: getYear,
    setNumber: setYear,
    getStart: startOfYear
  },
  {
    name: "月",
    suffix: "月",
    width: 58,
    getRange: () => [1, 12],
    getNumber: (date) => date.getMonth() + 1,
    setNumber: (date, month) => setMonth(date, month - 1),
    getStart: startOfMonth
  },
  {
    name: "日",
    suffix: "日",
    width: 72,
    getRange: (date) => [1, getDaysInMonth(date)],
    getNumber: getDate,
    setNumber: setDate,
    getStart: startOfDay
  }
];
const TIME_COLUMNS = [
  {
    name: "時",
    width: 56,
    getRange: () => [0, 23],
    getNumber: getHours,
    setNumber: setHours,
    getStart: startOfHour
  },
  {
    name: "分",
    separator: ":",
    digitCount: 2,
    width: 56,
    getRange: () => [0, 59],
    getNumber: getMinutes,
    setNumber: setMinutes,
    getStart: startOfMinute
  }
];
const COLUMNS = {
  date: DATE_COLUMNS,
  time: TIME_COLUMNS,
  datetime: [...DATE_COLUMNS, ...TIME_COLUMNS]
};

/** Scrolling or a click on another row turns the wheel. A transparent select covers the middle row. */
function Wheel({ column, value, maximumDate, onChange }) {
  const styles = useThemedStyles(createStyles);
  const scrollDistanceRef = useRef(0);
  const { name, suffix = "", separator, digitCount = 1, width, setNumber, getStart } = column;
  const [first, last] = column.getRange(value);
  const selectedNumber = column.getNumber(value);
  const numbers = Array.from({ length: last - first + 1 }, (_, index) => first + index).filter(
    (number) => !maximumDate || getStart(setNumber(value, number)) <= maximumDate
  );
  const formatNumber = (number) => String(number).padStart(digitCount, "0") + suffix;

  function selectNumber(number) {
    const date = setNumber(value, number);
    onChange(min([date, maximumDate ?? date]));
  }

  /** A trackpad sends many small deltas, so they add up to one row before the wheel turns. */
  function handleWheel({ deltaY }) {
    scrollDistanceRef.current += deltaY;
    if (Math.abs(scrollDistanceRef.current) < ROW_HEIGHT) return;
    const number = selectedNumber + Math.sign(scrollDistanceRef.current);
    scrollDistanceRef.current = 0;
    if (numbers.includes(number)) selectNumber(number);
  }

  return (
    <View style={[styles.wheel, { width }]} onWheel={handleWheel}>
      {ROW_OFFSETS.map((offset) => (
        <View key={offset} aria-hidden style={styles.row}>
          {numbers.includes(selectedNumber + offset) && (
            <AppText
              allowFontScaling={false}
              variant={ROW_VARIANTS[Math.abs(offset)]}
              color={offset === 0 ? "onPrimaryContainer" : "textSecondary"}
              style={styles.number}
              onPress={() => selectNumber(selectedNumber + offset)}
            >
              {formatNumber(selectedNumber + offset)}
            </AppText>
          )}
          {offset === 0 && separator && (
            <AppText
              allowFontScaling={false}
              variant="title2"
              color="onPrimaryContainer"
              style={styles.separator}
            >
              {separator}
            </AppText>
          )}
        </View>
      ))}
      <select
        aria-label={name}
        value={selectedNumber}
        style={SELECT_STYLE}
        onChange={(event) => selectNumber(Number(event.target.value))}
      >
        {numbers.map((number) => (
          <option key={number} value={number}>
            {formatNumber(number)}
          </option>
        ))}
      </select>
    </View>
  );
}

export default function BrowserDateTimePicker({ mode, ...wheelProps }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.picker}>
      <View style={styles.selection} />
      {COLUMNS[mode].map((column) => (
        <Wheel key={column.name} column={column} {...wheelProps} />
      ))}
    </View>
  );
}

const MIDDLE_ROW = {
  position: "absolute",
  top: 2 * ROW_HEIGHT,
  left: 0,
  width: "100%",
  height: ROW_HEIGHT
};
const SELECT_STYLE = { ...MIDDLE_ROW, opacity: 0, cursor: "pointer" };

const createStyles = ({ colors }) =>
  StyleSheet.create({
    picker: { flexDirection: "row", justifyContent: "center", paddingHorizontal: spacing.sm },
    selection: {
      ...MIDDLE_ROW,
      borderRadius: radii.medium,
      backgroundColor: colors.primaryContainer
    },
    wheel: { flexShrink: 1 },
    row: { alignItems: "center", justifyContent: "center", height: ROW_HEIGHT },
    number: { lineHeight: ROW_HEIGHT, whiteSpace: "nowrap", userSelect: "none" },
    separator: { position: "absolute", left: -2 }
  });
