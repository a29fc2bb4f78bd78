import { buildEntry } from "./factories";

/** Builds an entry at noon in Japan on date ("yyyy-MM-dd"). */
export function buildEntryOn(date, overrides) {
  return buildEntry({ occurredAt: `${date}T03:00:00.000Z`, ...overrides });
}
