import { useLayoutEffect, useState } from "react";
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from "react-native";
import Modal from "react-native-modal";
import { Portal } from "react-native-paper";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { durations } from "../../constants/theme";
import { useOverlayRegistration } from "../../contexts/OverlayContext";
import { useTheme } from "../../contexts/ThemeContext";

const FADE = { enter: "fadeIn", exit: "fadeOut", duration: durations.dialog };
const REDUCED_FADE = { ...FADE, duration: durations.reducedMotion };

/**
 * The base of BottomSheet, Dialog and PhotoViewer. It is drawn in the app's own view tree, not in
 * a native modal: toasts and the lock screen stay above it, and a route, a system picker or
 * another overlay can open while it closes.
 *
 * onClose is the user's request to close (backdrop, back button, escape gesture); without it the
 * overlay cannot be dismissed. onShown and onHidden run after the animations.
 *
 * Focus a field in onShown, not with autoFocus: on Android, a keyboard that stays open from the
 * screen behind sends no event, and would cover the overlay.
 */
export default function Overlay({
  isVisible,
  label,
  animation = FADE,
  onClose,
  onShown,
  onHidden,
  style,
  children
}) {
  const { colors, isMotionReduced } = useTheme();
  const frame = useSafeAreaFrame();
  const [isMounted, setIsMounted] = useState(isVisible);
  const { enter, exit, duration } = isMotionReduced ? REDUCED_FADE : animation;
  useOverlayRegistration(isVisible);

  useLayoutEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (isVisible && !isMounted) setIsMounted(true);
  if (!isMounted) return null;

  const requestClose = () => onClose?.();
  const handleHidden = () => {
    setIsMounted(false);
    onHidden?.();
  };

  return (
    <Portal>
      <Modal
        isVisible={isVisible}
        coverScreen={false}
        deviceWidth={frame.width}
        deviceHeight={frame.height}
        animationIn={enter}
        animationOut={exit}
        animationInTiming={duration}
        animationOutTiming={duration}
        easing="ease-out-cubic"
        // Screen readers would stop on the default backdrop, which has no label.
        customBackdrop={
          <Pressable
            testID={isVisible ? "overlay-backdrop" : undefined}
            aria-hidden
            accessible={false}
            tabIndex={-1}
            style={[styles.content, { backgroundColor: colors.scrim }]}
            onPress={requestClose}
          />
        }
        backdropOpacity={1}
        backdropTransitionInTiming={duration}
        backdropTransitionOutTiming={duration}
        onBackButtonPress={requestClose}
        onModalShow={() => onShown?.()}
        onModalHide={handleHidden}
        style={styles.modal}
      >
        <KeyboardAvoidingView
          role="dialog"
          aria-label={label}
          aria-hidden={!isVisible}
          behavior="padding"
          onAccessibilityEscape={requestClose}
          style={[styles.content, isVisible ? styles.interactive : styles.closing, style]}
        >
          {children}
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  content: { flex: 1 },
  interactive: { pointerEvents: "box-none" },
  closing: { pointerEvents: "none" }
});
