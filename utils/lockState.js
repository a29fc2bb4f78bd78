// Android does not report a user who leaves while a picker or the camera is in front of the app.
export const SYSTEM_SCREEN_TIMEOUT_MS = 5 * 60 * 1000;

export const INITIAL_LOCK_STATE = { isLocked: true, visibility: "active", lockDeadline: null };

/** action is { type: "unlock" } or { type: "changeVisibility", visibility, now } (epoch ms). */
export function reduceLockState(state, action) {
  if (action.type === "unlock") return { ...state, isLocked: false, lockDeadline: null };

  const { visibility, now } = action;
  const hasTimedOut = state.lockDeadline !== null && now > state.lockDeadline;
  return {
    isLocked: state.isLocked || visibility === "background" || hasTimedOut,
    visibility,
    lockDeadline: visibility === "behindSystemScreen" ? now + SYSTEM_SCREEN_TIMEOUT_MS : null
  };
}
