import { router } from "expo-router";

/** Returns to the previous screen, or to Timeline when a link opened the current one. */
export function closeScreen() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function openEntry(entryId) {
  router.navigate({ pathname: "/entry/[entryId]", params: { entryId } });
}
