import { randomUUID } from "node:crypto";

import { MAX_PHOTOS_PER_ENTRY } from "../../constants/limits";
import { getLocalDate } from "../../utils/entryTime";

export const USER_ID = "00000000-0000-4000-8000-000000000001";

const STAMP_NAMES = ["note", "occurredAt", "placeName", "photoIds", "isFavorite"];

export function buildSession(overrides = {}) {
  return { userId: USER_ID, token: "test-token", ...overrides };
}

export function buildAccount(overrides = {}) {
  const proLimits = { photoLimit: null, searchesLeftToday: null, dailySearchLimit: null };
  return {
    id: USER_ID,
    email: "haru@example.com",
    plan: "free",
    proExpiresAt: null,
    proAutoRenews: overrides.plan === "pro",
    timezone: "Asia/Tokyo",
    photoCount: 0,
    photoLimit: 100,
    searchesLeftToday: 5,
    dailySearchLimit: 5,
    searchQueryCount: 0,
    ...(overrides.plan === "pro" && proLimits),
    ...overrides
  };
}

export function buildPhoto(overrides = {}) {
  return { id: randomUUID(), width: 1200, height: 900, ...overrides };
}

export function buildStamps(updatedAt) {
  const stamp = { updatedAt, mutationId: randomUUID() };
  return Object.fromEntries(STAMP_NAMES.map((name) => [name, stamp]));
}

/** Builds a synced entry. Its photos count as uploaded unless uploadedPhotos is given. */
export function buildEntry(overrides = {}) {
  const { occurredAt = "2026-08-10T03:00:00.000Z", utcOffsetMinutes = 540 } = overrides;
  return {
    id: randomUUID(),
    revision: 1,
    note: "海でかき氷",
    occurredAt,
    utcOffsetMinutes,
    placeName: null,
    photoIds: [],
    removedPhotoIds: [],
    photoDestinations: {},
    uploadedPhotos: (overrides.photoIds ?? []).map((id) => buildPhoto({ id })),
    tags: [],
    tagSource: "ai",
    isTaggingPending: false,
    isFavorite: false,
    stamps: buildStamps(Date.parse(occurredAt)),
    createdAt: occurredAt,
    updatedAt: occurredAt,
    deletedAt: null,
    localDate: getLocalDate({ occurredAt, utcOffsetMinutes }),
    syncState: "synced",
    ...overrides
  };
}

/** Builds an entry at noon in Japan on date ("yyyy-MM-dd"). */
export function buildEntryOn(date, overrides) {
  return buildEntry({ occurredAt: `${date}T03:00:00.000Z`, ...overrides });
}

/** Builds synced entries that hold photoCount photos in total. */
export function buildEntriesWithPhotos(photoCount) {
  const photoIds = Array.from({ length: photoCount }, () => randomUUID());
  return Array.from({ length: Math.ceil(photoCount / MAX_PHOTOS_PER_ENTRY) }, () =>
    buildEntry({ photoIds: photoIds.splice(0, MAX_PHOTOS_PER_ENTRY) })
  );
}
