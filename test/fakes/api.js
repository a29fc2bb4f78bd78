import { buildAccount, buildEntry, buildStamps } from "../support/factories";
import { PHOTO_BYTES } from "./photoFiles";

export const API_BASE_URL = "https://api.hitokoma.test";

export function buildErrorResponse(status, code) {
  return new Response(JSON.stringify({ error: { code, message: code } }), { status });
}

/** Returns the {name} parameters of route, such as "GET /entries/{id}", or null without a match. */
function matchRoute(route, { method, path }) {
  const match = `${method} ${path}`.match(`^${route.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
  return match && { ...match.groups };
}

async function parseRequest(request) {
  const url = new URL(request.url);
  const isJson = request.headers.get("Content-Type") === "application/json";
  return {
    method: request.method,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: request.headers,
    signal: request.signal,
    body: isJson ? await request.json() : undefined
  };
}

function buildResponse(result) {
  if (result === undefined) return new Response(null, { status: 204 });
  const isResponse = "ok" in result && "headers" in result;
  return isResponse ? result : new Response(JSON.stringify(result));
}

function rejectOnAbort(signal) {
  return new Promise((_, reject) => {
    signal.addEventListener("abort", () => reject(new Error("The request was aborted")));
  });
}

function createDefaultRoutes(api) {
  function listEntries({ query }) {
    const [epoch, revision] = (query.cursor ?? `${api.epoch}.0`).split(".").map(Number);
    const isReset = epoch !== api.epoch;
    const lastRevision = isReset ? 0 : revision;
    const changes = [...api.entries.values()]
      .filter((entry) => entry.revision > lastRevision)
      .sort((first, second) => first.revision - second.revision);
    const entries = changes.slice(0, api.pageSize);
    const cursor = `${api.epoch}.${entries.at(-1)?.revision ?? lastRevision}`;
    return { entries, cursor, remainingCount: changes.length - entries.length, isReset };
  }

  /** The last request wins. The real merge is covered by the server's tests and the simulation. */
  function changeEntry(id, changes) {
    const previousPhotos = api.entries.get(id)?.uploadedPhotos ?? [];
    const uploadedPhotos = previousPhotos.filter((photo) => changes.photoIds.includes(photo.id));
    api.account.photoCount -= previousPhotos.length - uploadedPhotos.length;
    return api.updateEntry({ ...changes, id, uploadedPhotos });
  }

  function deleteEntry({ params, query }) {
    const deletion = { updatedAt: Number(query.updatedAt), mutationId: query.mutationId };
    const stamps = { ...(api.entries.get(params.id)?.stamps ?? buildStamps(0)), deletion };
    const deletedAt = new Date().toISOString();
    return changeEntry(params.id, { note: "", photoIds: [], tags: [], stamps, deletedAt });
  }

  function putEntry({ params, body }) {
    const entry = api.entries.get(params.id);
    const precedesDeletion = ({ updatedAt }) => updatedAt < entry.stamps.deletion.updatedAt;
    if (entry?.deletedAt && Object.values(body.stamps).every(precedesDeletion)) return entry;
    return changeEntry(params.id, { ...body, deletedAt: null });
  }

  function uploadPhoto({ query: { entryId, photoId, width, height } }) {
    const entry = api.entries.get(entryId);
    if (!entry?.photoIds.includes(photoId)) return buildErrorResponse(409, "photo_not_referenced");
    if (!entry.uploadedPhotos.some(({ id }) => id === photoId)) {
      if (api.account.photoCount >= (api.account.photoLimit ?? Infinity)) {
        return buildErrorResponse(402, "photo_limit_reached");
      }
      const photo = { id: photoId, width: Number(width), height: Number(height) };
      api.account.photoCount += 1;
      api.updateEntry({ id: entryId, uploadedPhotos: [...entry.uploadedPhotos, photo] });
    }
    return { id: photoId, objectKey: photoId };
  }

  const buildPhotoUrls = (id) => ({
    id,
    url: `${API_BASE_URL}/files/${id}/full`,
    thumbnailUrl: `${API_BASE_URL}/files/${id}/thumbnail`
  });

  return {
    "GET /account": () => api.account,
    "DELETE /account": () => undefined,
    "DELETE /session": () => undefined,
    "GET /entries": listEntries,
    "PUT /entries/{id}": putEntry,
    "DELETE /entries/{id}": deleteEntry,
    "POST /photos": uploadPhoto,
    "POST /photos/urls": ({ body }) => ({ photos: body.photoIds.map(buildPhotoUrls) }),
    "GET /files/{id}/{size}": () => new Response(PHOTO_BYTES)
  };
}

/**
 * An in-memory API for one account. A handler in routes, or one passed to setRoute, precedes the
 * default one. It receives { params, query, body } and returns a JSON body, a Response, or
 * undefined for a 204; callDefault() runs the default handler.
 */
export function createFakeApi({ entries = [], account, routes = {} } = {}) {
  const photoCount = entries.flatMap((entry) => entry.uploadedPhotos).length;
  const customRoutes = new Map(Object.entries(routes));
  let lastRevision = 0;

  function callHandler(routeEntries, request, callDefault) {
    for (const [route, handler] of routeEntries) {
      const params = matchRoute(route, request);
      if (params) return handler({ ...request, params, callDefault });
    }
    return callDefault();
  }

  const api = {
    account: buildAccount({ photoCount, ...account }),
    entries: new Map(),
    requests: [],
    epoch: 1,
    pageSize: 500,

    setRoute: (route, handler) => customRoutes.set(route, handler),
    removeRoute: (route) => customRoutes.delete(route),
    listRequests: (route) => api.requests.filter((request) => matchRoute(route, request)),

    /** Changes an entry as another phone or the tagging job would. */
    updateEntry(changes) {
      lastRevision += 1;
      const entry = buildEntry({
        ...api.entries.get(changes.id),
        ...changes,
        revision: lastRevision
      });
      api.entries.set(entry.id, entry);
      return entry;
    },

    async fetch(fetchRequest) {
      const request = await parseRequest(fetchRequest);
      if (fetchRequest.signal.aborted) throw new Error("The request was aborted");
      api.requests.push(request);
      const result = callHandler(customRoutes, request, () =>
        callHandler(defaultRoutes, request, () => buildErrorResponse(404, "not_found"))
      );
      return buildResponse(await Promise.race([result, rejectOnAbort(fetchRequest.signal)]));
    }
  };
  const defaultRoutes = Object.entries(createDefaultRoutes(api));
  entries.forEach(api.updateEntry);
  return api;
}
