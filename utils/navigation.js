import { router } from "expo-router";
import { getFocusedRouteNameFromRoute } from "expo-router/react-navigation";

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

/** Closes every stack route. Timeline stays as it was, unless that could hide a new entry. */
export function dismissToTimeline(navigation, { hasNewEntry }) {
  const params = findTimelineParams(navigation);
  const { mode, tag, month, favorites } = params ?? {};
  const isSelective = mode === "grid" || tag || month || favorites;
  if (params && !(hasNewEntry && isSelective)) navigation.popToTop();
  else router.dismissTo({ pathname: "/", params: mode === "calendar" ? { mode } : {} });
}

/** reason is the limit that was reached, "photos" or "search", if any. */
export function openPaywall(reason) {
  router.navigate({ pathname: "/paywall", params: { reason } });
}
