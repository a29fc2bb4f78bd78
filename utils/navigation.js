import { router } from "expo-router";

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

/** reason is the limit that was reached, "photos" or "search", if any. */
export function openPaywall(reason) {
  router.navigate({ pathname: "/paywall", params: { reason } });
}
