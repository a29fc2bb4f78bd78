import Plus from "lucide-react-native/icons/plus";
import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../constants/theme";
import { useThemedStyles } from "../../contexts/ThemeContext";
import { useFloatingButtonRegistration } from "../../contexts/ToastContext";
import { openCompose } from "../../utils/navigation";
import RoundButton from "../common/RoundButton";

/** The bottom padding that lets a list's last item scroll clear of the button. */
export const COMPOSE_BUTTON_CLEARANCE = sizes.floatingButton + 2 * spacing.lg;

export default function ComposeButton() {
  const styles = useThemedStyles(createStyles);
  useFloatingButtonRegistration();

  return (
    <RoundButton
      icon={Plus}
      label="ひとこまをのこす"
      variant="filled"
      size={sizes.floatingButton}
      iconSize={28}
      style={styles.button}
      onPress={() => openCompose()}
    />
  );
}

const createStyles = ({ shadows }) =>
  StyleSheet.create({
    button: {
      position: "absolute",
      right: sizes.screenMargin,
      bottom: spacing.lg,
      ...shadows.floating
    }
  });
