import { router } from "expo-router";
import { getFocusedRouteNameFromRoute } from "expo-router/react-navigation";

const EDITOR_ROUTE_NAMES = ["(stack)/compose", "(stack)/photo-import"];

/** Returns to the previous screen, or to Timeline when a link opened the current one. */
export function closeScreen() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function openEntry(entryId) {
  router.navigate({ pathname: "/entry/[entryId]", params: { entryId } });
}

/** Opens Compose. params is `{ entryId }` to edit, or `{ date }` to start an entry on that day. */
export function openCompose(params) {
  router.navigate({ pathname: "/compose", params });
}

export function openPhotoImport() {
  router.navigate("/photo-import");
}

export function openRecap(month) {
  router.navigate({ pathname: "/recap/[month]", params: { month } });
}

/** Closes every stack route and lists the entries that match `{ tag }` or `{ month }`. */
export function openFilteredTimeline(filter) {
  router.dismissTo({ pathname: "/", params: filter });
}

/** Returns Timeline's parameters when it is at the bottom of navigation's stack, else null. */
function findTimelineParams(navigation) {
  const [rootRoute] = navigation.getState().routes;
  const tabName = getFocusedRouteNameFromRoute(rootRoute) ?? "index";
  if (rootRoute.name !== "(tabs)" || tabName !== "index") return null;
  return rootRoute.state?.routes[0].params ?? rootRoute.params?.params ?? {};
}

function isAboveEditor(navigation) {
  const coveredRoutes = navigation.getState().routes.slice(0, -1);
  return coveredRoutes.some(({ name }) => EDITOR_ROUTE_NAMES.includes(name));
}

/**
 * Closes every stack route, or only the top one when a reminder or a link opened it above another
 * editor. Timeline keeps its mode and filter, unless they could hide a new entry.
 */
export function dismissToTimeline(navigation, { hasNewEntry }) {
  if (isAboveEditor(navigation)) return navigation.goBack();

  const params = findTimelineParams(navigation);
  const { mode, tag, month, favorites } = params ?? {};
  const hidesEntries = mode === "grid" || tag || month || favorites;
  if (params && !(hasNewEntry && hidesEntries)) navigation.popToTop();
  else router.dismissTo({ pathname: "/", params: mode === "calendar" ? { mode } : {} });
}

/**
 * reason is the limit that was reached, "photos" or "search", if any. draftPhotoCount is the number
 * of photos that the open editor's draft adds to the diary.
 */
export function openPaywall(reason, draftPhotoCount) {
  router.navigate({ pathname: "/paywall", params: { reason, draftPhotoCount } });
}
