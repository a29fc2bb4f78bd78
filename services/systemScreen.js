let openScreenCount = 0;

/**
 * Runs openScreen, a call that presents system UI (picker, camera, permission prompt, share sheet).
 * Until it settles, the app lock does not treat a lost foreground as the user leaving the app.
 */
export async function trackSystemScreen(openScreen) {
  openScreenCount += 1;
  try {
    return await openScreen();
  } finally {
    openScreenCount -= 1;
  }
}

export function isSystemScreenOpen() {
  return openScreenCount > 0;
}
