import {
  INITIAL_LOCK_STATE,
  reduceLockState,
  SYSTEM_SCREEN_TIMEOUT_MS
} from "../../utils/lockState";

const UNLOCK = { type: "unlock" };
const buildChange = (visibility, now = 0) => ({ type: "changeVisibility", visibility, now });
const isLockedAfter = (...actions) => actions.reduce(reduceLockState, INITIAL_LOCK_STATE).isLocked;

test.each([
  ["background", 1, true],
  ["inactive", 1, false],
  ["behindSystemScreen", SYSTEM_SCREEN_TIMEOUT_MS, false],
  ["behindSystemScreen", SYSTEM_SCREEN_TIMEOUT_MS + 1, true]
])("returning from %s after %i ms gives isLocked=%s", (visibility, durationMs, expected) => {
  expect(isLockedAfter(UNLOCK, buildChange(visibility), buildChange("active", durationMs))).toBe(
    expected
  );
});

test("stays locked after a dismissed unlock prompt", () => {
  expect(isLockedAfter(buildChange("behindSystemScreen"), buildChange("active"))).toBe(true);
});

test("stays unlocked after an unlock prompt that outlasted the timeout", () => {
  const lateReturn = buildChange("active", SYSTEM_SCREEN_TIMEOUT_MS + 1);

  expect(isLockedAfter(buildChange("behindSystemScreen"), UNLOCK, lateReturn)).toBe(false);
});
