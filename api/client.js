import createClient from "openapi-fetch";

const DEFAULT_TIMEOUT_MS = 20_000;

export const HTTP_STATUS = {
  noResponse: 0,
  ok: 200,
  unauthorized: 401,
  paymentRequired: 402,
  notFound: 404,
  requestTimeout: 408,
  conflict: 409,
  contentTooLarge: 413,
  unprocessableContent: 422,
  tooManyRequests: 429,
  internalServerError: 500
};

export class ApiError extends Error {
  /** status is 0 when no usable response arrived; code is then "timeout" or "network_error". */
  constructor({ status, code, message }) {
    super(message);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
  }

  /** Whether the same request can succeed later. */
  get isRetryable() {
    const { noResponse, requestTimeout, tooManyRequests, internalServerError } = HTTP_STATUS;
    return (
      [noResponse, requestTimeout, tooManyRequests].includes(this.status) ||
      this.status >= internalServerError
    );
  }
}

/** Creates the client that every API call goes through. onUnauthorized runs on each 401. */
export function createApiClient({ baseUrl, fetch, token, onUnauthorized }) {
  const authorizationHeaders = { Authorization: `Bearer ${token}` };
  /** @type {import("openapi-fetch").Client<import("./schema").paths>} */
  const client = createClient({ baseUrl, fetch, headers: authorizationHeaders });

  /** Throws the ApiError for an error response. body lacks `error` when a proxy answered. */
  function throwResponseError(status, body) {
    if (status === HTTP_STATUS.unauthorized) onUnauthorized();
    throw new ApiError({
      status,
      code: body?.error?.code ?? "http_error",
      message: body?.error?.message ?? `Request failed with status=${status}`
    });
  }

  /** Resolves { data, response }. With parseAs "stream", timeoutMs covers only the headers. */
  async function fetchResponse(method, path, options = {}) {
    const { signal, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    const timeoutController = new AbortController();
    const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
    let result;
    try {
      result = await client.request(method, path, {
        ...options,
        signal: AbortSignal.any([timeoutController.signal, signal].filter(Boolean))
      });
      // On Android, expo/fetch reports a connection lost after the headers as an empty body.
      if (result.response.status === HTTP_STATUS.ok && result.data === undefined) {
        throw new Error("The response body is empty");
      }
    } catch (error) {
      throw new ApiError({
        status: HTTP_STATUS.noResponse,
        code: timeoutController.signal.aborted ? "timeout" : "network_error",
        message: `No response with timeoutMs=${timeoutMs}: ${error.message}`
      });
    } finally {
      clearTimeout(timer);
    }
    if (!result.response.ok) throwResponseError(result.response.status, result.error);
    return result;
  }

  /** Resolves the parsed response body, or rejects with an ApiError. */
  async function sendRequest(method, path, options) {
    const { data } = await fetchResponse(method, path, options);
    return data;
  }

  return { baseUrl, authorizationHeaders, sendRequest, fetchResponse, throwResponseError };
}
