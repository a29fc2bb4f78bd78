import { useState } from "react";
import { Pressable } from "react-native";
import Animated from "react-native-reanimated";
import { durations } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";

function createPressStyles(transitionProperty, pressedValue, releasedValue) {
  const transition = { transitionProperty, transitionDuration: durations.press };
  return {
    pressed: { ...transition, [transitionProperty]: pressedValue },
    released: { ...transition, [transitionProperty]: releasedValue }
  };
}

const SCALE_STYLES = createPressStyles("transform", [{ scale: 0.97 }], [{ scale: 1 }]);
const OPACITY_STYLES = createPressStyles("opacity", 0.7, 1);

// Reanimated copies and scans `style` on every render, so the control's own style bypasses it.
function StyledPressable({ controlStyle, style, ...pressableProps }) {
  return <Pressable style={[controlStyle, style]} {...pressableProps} />;
}

const AnimatedPressable = Animated.createAnimatedComponent(StyledPressable);

/** The base of every control. It shrinks while pressed, or dims under Reduce Motion. */
export default function PressableScale({ role = "button", style, ...pressableProps }) {
  const pressStyles = useTheme().isMotionReduced ? OPACITY_STYLES : SCALE_STYLES;
  // A screen has dozens of controls, so each sets up its transition only at its first press.
  const [pressState, setPressState] = useState(null);

  return (
    <AnimatedPressable
      role={role}
      controlStyle={style}
      style={pressStyles[pressState]}
      onPressIn={() => setPressState("pressed")}
      onPressOut={() => setPressState("released")}
      {...pressableProps}
    />
  );
}
