import { renderRoute } from "./renderRoute";

/** A Saturday, three days after 秋分の日. */
export const TODAY = "2026-09-26";

/** renderRoute with the clock at 21:04 on TODAY. */
export function renderRouteToday(url, options) {
  jest.useFakeTimers({ now: new Date(`${TODAY}T21:04:00+09:00`) });
  return renderRoute(url, options);
}
