/** Handles only the next request to route with handler. */
export function replaceNextResponse(api, route, handler) {
  api.setRoute(route, (request) => {
    api.removeRoute(route);
    return handler(request);
  });
}

/** A handler that commits the request and loses its response. */
export function dropResponse({ callDefault }) {
  callDefault();
  throw new Error("Connection reset");
}

export function deleteOnAnotherPhone(api, { id, stamps }) {
  const deletion = { ...stamps.note, updatedAt: Date.now() };
  api.updateEntry({
    id,
    note: "",
    placeName: null,
    photoIds: [],
    deletedAt: new Date().toISOString(),
    stamps: { ...stamps, deletion }
  });
}
