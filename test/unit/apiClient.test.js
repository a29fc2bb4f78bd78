import { createApiClient } from "../../api/client";
import { API_BASE_URL, buildErrorResponse, createFakeApi } from "../fakes/api";

function requestAccount(handler, options) {
  const api = createFakeApi({ routes: { "GET /account": handler } });
  const onUnauthorized = jest.fn();
  const client = createApiClient({
    baseUrl: API_BASE_URL,
    fetch: api.fetch,
    token: "abc",
    onUnauthorized
  });
  return { onUnauthorized, result: client.sendRequest("get", "/account", options) };
}

test("a request carries the bearer token", async () => {
  const { result } = requestAccount(({ headers }) => ({ header: headers.get("Authorization") }));

  expect(await result).toEqual({ header: "Bearer abc" });
});

test("an error response rejects with its status and code", async () => {
  const { result } = requestAccount(() => buildErrorResponse(422, "invalid_request"));

  await expect(result).rejects.toMatchObject({
    status: 422,
    code: "invalid_request",
    isRetryable: false
  });
});

test("a 401 is reported to the session", async () => {
  const { result, onUnauthorized } = requestAccount(() => buildErrorResponse(401, "unauthorized"));

  await expect(result).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test.each([
  ["a proxy's error page", 502],
  ["a captive portal's page", 200]
])("%s is a retryable error", async (_, status) => {
  const { result } = requestAccount(() => new Response("<html></html>", { status }));

  await expect(result).rejects.toMatchObject({ isRetryable: true });
});

test("a response that ends after its headers is a retryable error", async () => {
  const { result } = requestAccount(() => new Response(""));

  await expect(result).rejects.toMatchObject({ code: "network_error", isRetryable: true });
});

test("a request without a response times out", async () => {
  const { result } = requestAccount(() => new Promise(() => {}), { timeoutMs: 1 });

  await expect(result).rejects.toMatchObject({ code: "timeout", isRetryable: true });
});
