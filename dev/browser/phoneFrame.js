import { lightTheme } from "../../constants/theme";

const DESKTOP_MEDIA_QUERY = "(min-width: 600px)";
const SCREEN_WIDTH = 390;
const MIN_SCREEN_HEIGHT = 568;
const MAX_SCREEN_HEIGHT = 844;
const BEZEL_WIDTH = 8;
const PAGE_MARGIN = 12;

export function isDesktopWindow() {
  return matchMedia(DESKTOP_MEDIA_QUERY).matches;
}

/** The frame is chosen at startup, so a resize across DESKTOP_MEDIA_QUERY needs a reload. */
export function reloadOnBreakpointChange() {
  matchMedia(DESKTOP_MEDIA_QUERY).addEventListener("change", () => location.reload());
}

/**
 * Loads the current URL in a centered iframe, whose viewport the app measures as its screen. The
 * size is fixed, because react-native-safe-area-context measures a browser's viewport only once.
 */
export function showPhoneFrame() {
  const { colors, shadows } = lightTheme;
  const availableHeight = innerHeight - 2 * (BEZEL_WIDTH + PAGE_MARGIN);
  const frame = Object.assign(document.createElement("iframe"), {
    src: location.pathname + location.search,
    title: document.title
  });
  Object.assign(frame.style, {
    width: `${SCREEN_WIDTH}px`,
    height: `clamp(${MIN_SCREEN_HEIGHT}px, ${availableHeight}px, ${MAX_SCREEN_HEIGHT}px)`,
    margin: "auto",
    border: `${BEZEL_WIDTH}px solid ${colors.inverseSurface}`,
    borderRadius: "32px",
    background: colors.background,
    ...shadows.floating
  });

  frame.addEventListener("load", () => {
    const appWindow = frame.contentWindow;
    // The address bar follows the app's route, so that a reload opens the same screen.
    const copyUrl = () => history.replaceState(null, "", appWindow.location.href);
    copyUrl();
    appWindow.navigation?.addEventListener("currententrychange", copyUrl);
    appWindow.focus();
  });

  const root = document.getElementById("root");
  Object.assign(root.style, { overflow: "auto", background: colors.border });
  root.append(frame);
}
