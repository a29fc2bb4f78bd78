import { useEffect, useLayoutEffect } from "react";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming
} from "react-native-reanimated";
import { durations } from "../constants/theme";
import { useTheme } from "../contexts/ThemeContext";

// A fade that started at 0 would spend its first frame on an empty area.
const START_OPACITY = 0.25;

/** Returns the style with which an Animated.View fades in and rises by distance points. */
export function useFadeInStyle({ duration = durations.crossFade, distance = 0, delay = 0 } = {}) {
  const { isMotionReduced } = useTheme();

  return {
    animationName: {
      from: { opacity: START_OPACITY, transform: [{ translateY: isMotionReduced ? 0 : distance }] },
      to: { opacity: 1, transform: [{ translateY: 0 }] }
    },
    animationDuration: isMotionReduced ? durations.reducedMotion : duration,
    animationDelay: isMotionReduced ? 0 : delay,
    animationTimingFunction: "ease-out",
    animationFillMode: "backwards"
  };
}

/** Returns the style with which a mounted Animated.View fades in whenever content changes. */
export function useCrossFadeStyle(content) {
  const { isMotionReduced } = useTheme();
  const duration = isMotionReduced ? durations.reducedMotion : durations.crossFade;
  const opacity = useSharedValue(1);

  useLayoutEffect(() => {
    opacity.set(START_OPACITY);
    opacity.set(withTiming(1, { duration, reduceMotion: ReduceMotion.Never }));
  }, [content, duration, opacity]);

  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}

/**
 * Returns the style with which an Animated.View of about height points collapses and fades out.
 * It starts once the route that deleted its content has closed.
 */
export function useCollapseStyle(height) {
  const { isMotionReduced } = useTheme();

  return {
    overflow: "hidden",
    animationName: {
      from: { opacity: 1, maxHeight: height },
      to: { opacity: 0, maxHeight: isMotionReduced ? height : 0 }
    },
    animationDuration: isMotionReduced ? durations.reducedMotion : durations.cardCollapse,
    animationDelay: durations.sheet,
    animationFillMode: "forwards"
  };
}

/** Returns a shared value that repeats from 0 to 1. It stays 0 under Reduce Motion. */
export function useLoopProgress({ isEnabled = true, delay = 0 } = {}) {
  const { isMotionReduced } = useTheme();
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!isEnabled || isMotionReduced) return;
    const cycle = withTiming(1, { duration: durations.loadingLoop, easing: Easing.linear });
    progress.set(withDelay(delay, withRepeat(cycle, -1)));
    return () => {
      cancelAnimation(progress);
      progress.set(0);
    };
  }, [delay, isEnabled, isMotionReduced, progress]);

  return progress;
}
