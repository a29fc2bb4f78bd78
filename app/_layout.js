import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import AppProviders from "../components/layout/AppProviders";
import { FONT_SOURCES } from "../constants/fonts";
import { durations } from "../constants/theme";
import { useSession } from "../contexts/SessionContext";
import { useTheme } from "../contexts/ThemeContext";
import { useAppLockPreference } from "../hooks/appLock";
import { useTemporaryArchiveCleanup } from "../hooks/archives";

export { default as ErrorBoundary } from "../components/layout/RenderErrorScreen";

SplashScreen.preventAutoHideAsync();

// No route is a native modal, which would cover toasts, overlays and the lock screen.
const SLIDE_UP = {
  animation: "slide_from_bottom",
  animationDuration: durations.sheet,
  gestureEnabled: false
};
const REDUCED_MOTION = { animation: "fade", animationDuration: durations.reducedMotion };

export default function RootLayout() {
  const { status } = useSession();
  const appLock = useAppLockPreference();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady =
    status !== "loading" && !appLock.isLoading && (areFontsLoaded || Boolean(fontError));

  useTemporaryArchiveCleanup();

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <AppProviders>
      <RootStack isSignedIn={status === "signedIn"} />
    </AppProviders>
  );
}

function RootStack({ isSignedIn }) {
  const { isMotionReduced } = useTheme();
  const motionOptions = isMotionReduced ? REDUCED_MOTION : {};
  const slideUpOptions = { ...SLIDE_UP, ...motionOptions };

  return (
    <Stack screenOptions={{ headerShown: false, ...motionOptions }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="(stack)/entry/[entryId]" />
        <Stack.Screen name="(stack)/search-history" />
        <Stack.Screen name="(stack)/answer/[queryId]" />
        <Stack.Screen name="(stack)/email" />
        <Stack.Screen name="(stack)/delete-account" />
        <Stack.Screen name="(stack)/compose" options={slideUpOptions} />
        <Stack.Screen name="(stack)/photo-import" options={slideUpOptions} />
        <Stack.Screen name="(stack)/recap/[month]" options={slideUpOptions} />
        <Stack.Screen name="(stack)/paywall" options={slideUpOptions} />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
