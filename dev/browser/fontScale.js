import { Dimensions, StyleSheet, Text, TextInput } from "react-native";

function getScaledStyle({ allowFontScaling = true, maxFontSizeMultiplier, style }, fontScale) {
  if (!allowFontScaling) return null;
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return {
    ...(fontSize && { fontSize: fontSize * multiplier }),
    ...(lineHeight && { lineHeight: lineHeight * multiplier })
  };
}

/**
 * Emulates the system text size, which react-native-web fixes at 1. As on iOS, it multiplies
 * fontSize and lineHeight up to maxFontSizeMultiplier, and Dimensions reports it. Call it before
 * the first render. adjustsFontSizeToFit is not emulated.
 */
export function emulateFontScale(fontScale) {
  const setWindowFontScale = () => Object.assign(Dimensions.get("window"), { fontScale });
  setWindowFontScale();
  Dimensions.addEventListener("change", setWindowFontScale);

  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: [props.style, getScaledStyle(props, fontScale)] }, ref);
  }
}
