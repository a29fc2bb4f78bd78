import Sparkles from "lucide-react-native/icons/sparkles";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, sizes, spacing } from "../../constants/theme";
import { CompactTextProvider } from "../../contexts/FontScaleContext";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { useAccountQuery } from "../../hooks/account";
import { QUESTION_MESSAGES } from "../../utils/inputMessages";
import { formatSearchQuota } from "../../utils/searchFormat";
import AppText from "../common/AppText";
import FieldError from "../common/FieldError";
import IconLabel from "../common/IconLabel";

/** The title and the search counter above children, the question field. */
export default function SearchHeader({ textError, children }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { data: account } = useAccountQuery();

  return (
    <CompactTextProvider>
      <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title1">
            さがす
          </AppText>
          {account?.plan === "free" && (
            <IconLabel
              icon={Sparkles}
              label={formatSearchQuota(account)}
              variant="label"
              color="textPrimary"
              iconColor="primary"
              style={styles.counter}
            />
          )}
        </View>
        {children}
        {textError && (
          <FieldError
            message={QUESTION_MESSAGES[textError]}
            variant="label"
            color="onPrimaryContainer"
          />
        )}
      </View>
    </CompactTextProvider>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    header: {
      gap: spacing.md,
      paddingHorizontal: sizes.screenMargin,
      paddingBottom: spacing.xl,
      borderBottomLeftRadius: radii.extraLarge,
      borderBottomRightRadius: radii.extraLarge,
      backgroundColor: colors.headerBackground
    },
    titleRow: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      justifyContent: "space-between",
      rowGap: spacing.xs
    },
    counter: {
      minHeight: 34,
      paddingHorizontal: spacing.md,
      borderRadius: radii.full,
      backgroundColor: colors.background
    }
  });
