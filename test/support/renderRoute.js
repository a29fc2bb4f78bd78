import { act, renderRouter, screen } from "expo-router/testing-library";

import { ServicesProvider } from "../../contexts/ServicesContext";
import { SessionProvider } from "../../contexts/SessionContext";
import { createTestQueryClient } from "../fakes/syncServices";
import { createPhone } from "./phone";

/** A Saturday, three days after 秋分の日. */
export const TODAY = "2026-09-26";

/** Advances the fake timers by durationMs and renders what the promises due by then change. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp(url, { api, services }) {
  function Providers({ children }) {
    return (
      <ServicesProvider services={services}>
        <SessionProvider>{children}</SessionProvider>
      </ServicesProvider>
    );
  }

  /** Ends the app and starts it again with the same stored data. */
  async function relaunchApp(nextUrl = "/") {
    screen.unmount();
    await advanceTime();
    return launchApp(nextUrl, {
      api,
      services: { ...services, queryClient: createTestQueryClient() }
    });
  }

  renderRouter("./app", { initialUrl: url, wrapper: Providers });
  // The first step restores the session; the second settles the queries of the mounted screen.
  await advanceTime();
  await advanceTime();
  return { api, services, relaunchApp };
}

/** Starts the whole app at url, under fake timers. options are those of createPhone. */
export async function renderRoute(url, options) {
  return launchApp(url, await createPhone(options));
}

/** renderRoute with the clock at 21:04 on TODAY. */
export function renderRouteToday(url, options) {
  jest.useFakeTimers({ now: new Date(`${TODAY}T21:04:00+09:00`) });
  return renderRoute(url, options);
}
