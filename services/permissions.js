import { trackSystemScreen } from "./systemScreen";

/** Resolves whether an optional permission is granted. Prompts only a user who never answered. */
export async function requestPermissionOnce(getPermission, requestPermission) {
  const permission = await getPermission();
  if (permission.status !== "undetermined") return permission.granted;
  return (await trackSystemScreen(requestPermission)).granted;
}
