import { registerRootComponent } from "expo";
import { maybeCompleteAuthSession } from "expo-web-browser";

import { saveSession } from "../../storage/storedSession";
import { emulateFontScale } from "./fontScale";
import { isDesktopWindow, reloadOnBreakpointChange, showPhoneFrame } from "./phoneFrame";

const FONT_SCALE_KEY = "hitokoma.dev.fontScale";
const INITIAL_SESSION_KEY = "hitokoma.dev.initialSession";
const IMPORTED_SESSION_KEY = "hitokoma.dev.importedSession";

/**
 * Signs in with the response body of POST /dev/sessions that a test put in localStorage. Each value
 * is imported once, so a reload after a sign-out stays signed out.
 */
async function importInitialSession(services) {
  const json = localStorage.getItem(INITIAL_SESSION_KEY);
  if (json === null || json === localStorage.getItem(IMPORTED_SESSION_KEY)) return;
  const body = JSON.parse(json);
  await saveSession(services, { token: body.access_token, userId: body.user_id });
  localStorage.setItem(IMPORTED_SESSION_KEY, json);
}

/** A phone has its bundled images offline. A browser has only those that the page has loaded. */
function preloadMascots() {
  const mascots = require.context("../../assets/mascot");
  for (const fileName of mascots.keys()) {
    document.head.append(Object.assign(new Image(), { src: mascots(fileName).uri }));
  }
}

function addStyleSheet(textContent) {
  document.head.append(Object.assign(document.createElement("style"), { textContent }));
}

/**
 * A phone keeps the layout of a screen that another covers. In a browser the router sets it to
 * `display: none`, where FlashList measures every item as 0 points high and so mounts all of them.
 */
function keepCoveredScreenLayout() {
  addStyleSheet(`[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    content-visibility: hidden;
  }`);
}

/** Escape stands in for Android's back button on the top overlay. */
function closeOverlayOnEscape() {
  function handleKeyDown({ key, isComposing }) {
    // An input method and a system dialog each handle Escape themselves.
    if (key !== "Escape" || isComposing || document.querySelector("dialog[open]")) return;
    [...document.querySelectorAll('[data-testid="overlay-backdrop"]')].at(-1)?.click();
  }
  // A text field stops the propagation of its key events.
  document.addEventListener("keydown", handleKeyDown, { capture: true });
}

export async function startInBrowser(services, RootComponent) {
  // The sign-in popup returns to this page only to pass its URL to the opener.
  if (window.opener && maybeCompleteAuthSession().type === "success") return;
  reloadOnBreakpointChange();
  if (isDesktopWindow()) return showPhoneFrame();
  preloadMascots();
  keepCoveredScreenLayout();
  closeOverlayOnEscape();
  // No line may start with ー or a small kana.
  addStyleSheet("body { line-break: strict; }");
  const fontScale = localStorage.getItem(FONT_SCALE_KEY);
  if (fontScale) emulateFontScale(Number(fontScale));
  await importInitialSession(services);
  registerRootComponent(RootComponent);
}
