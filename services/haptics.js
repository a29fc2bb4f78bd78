import * as Haptics from "expo-haptics";

// Feedback is optional: a phone without a vibration motor must not fail the action.
const ignoreFailure = (promise) => promise.catch(() => {});

export function createHaptics() {
  const { ImpactFeedbackStyle, NotificationFeedbackType } = Haptics;
  return {
    playSelection: () => ignoreFailure(Haptics.selectionAsync()),
    playLightImpact: () => ignoreFailure(Haptics.impactAsync(ImpactFeedbackStyle.Light)),
    playSuccess: () => ignoreFailure(Haptics.notificationAsync(NotificationFeedbackType.Success)),
    playWarning: () => ignoreFailure(Haptics.notificationAsync(NotificationFeedbackType.Warning))
  };
}
