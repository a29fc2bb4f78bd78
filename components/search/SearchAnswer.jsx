import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { spacing } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/announcement";
import { useFadeInStyle } from "../../hooks/motion";
import CitedAnswer from "./CitedAnswer";
import NoMatchAnswer from "./NoMatchAnswer";

/** See CitedAnswer and NoMatchAnswer for answerProps. A stored answer has only onRemoveDateRange. */
export default function SearchAnswer({ searchQuery, ...answerProps }) {
  const fadeInStyle = useFadeInStyle();
  const Answer = searchQuery.citedEntryIds.length > 0 ? CitedAnswer : NoMatchAnswer;
  useAnnouncement(searchQuery.answer);

  return (
    <Animated.View style={[styles.answer, fadeInStyle]}>
      <Answer searchQuery={searchQuery} {...answerProps} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: spacing.lg }
});
