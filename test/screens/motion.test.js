import { act, renderHook } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import { durations } from "../../constants/theme";
import { ThemeProvider } from "../../contexts/ThemeContext";
import { useFadeInStyle } from "../../hooks/motion";

test.each([
  [false, 16, durations.cardEnter],
  [true, 0, durations.reducedMotion]
])(
  "with Reduce Motion %s, a card rises %i points in %i ms",
  async (isEnabled, expectedDistance, expectedDuration) => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isEnabled);

    const { result } = renderHook(
      () => useFadeInStyle({ duration: durations.cardEnter, distance: 16 }),
      { wrapper: ThemeProvider }
    );
    await act(async () => {});

    expect(result.current).toMatchObject({
      animationName: { from: { transform: [{ translateY: expectedDistance }] } },
      animationDuration: expectedDuration
    });
  }
);
