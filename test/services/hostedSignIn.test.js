import { createHash } from "node:crypto";

import { openAuthSessionAsync } from "expo-web-browser";

import { createHostedSignIn } from "../../services/hostedSignIn";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-linking", () => ({ createURL: (path) => `hitokoma://${path}` }));
jest.mock("expo-crypto", () => {
  const nodeCrypto = require("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    getRandomValues: (bytes) => nodeCrypto.randomFillSync(bytes),
    digestStringAsync: async (_, text) =>
      nodeCrypto.createHash("sha256").update(text).digest("base64")
  };
});

const { requestSession } = createHostedSignIn("https://api.hitokoma.test");

/** Answers the authorization request with a redirect that has its state, unless one is given. */
function mockRedirect({ state } = {}) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => ({
    type: "success",
    url: `${redirectUri}?code=abc&state=${state ?? new URL(url).searchParams.get("state")}`
  }));
}

function mockTokenResponse(body) {
  globalThis.fetch = jest.fn(async () => new Response(JSON.stringify(body)));
}

beforeEach(() => {
  mockRedirect();
  mockTokenResponse({ access_token: "token", token_type: "Bearer", user_id: "user" });
});

test("the redirect's code is exchanged for a session", async () => {
  expect(await requestSession()).toEqual({ token: "token", userId: "user" });
});

test("the token request has the verifier of the authorization request's challenge", async () => {
  await requestSession();

  const { searchParams } = new URL(openAuthSessionAsync.mock.lastCall[0]);
  const verifier = new URLSearchParams(fetch.mock.lastCall[1].body).get("code_verifier");
  const expectedChallenge = createHash("sha256").update(verifier).digest("base64url");
  expect(searchParams.get("code_challenge")).toBe(expectedChallenge);
});

test.each(["cancel", "dismiss"])("closing the page (%s) gives no session", async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await requestSession()).toBeNull();
});

test("a redirect with another state is refused without a token request", async () => {
  mockRedirect({ state: "other" });

  await expect(requestSession()).rejects.toMatchObject({ code: "state_mismatch" });
  expect(fetch).not.toHaveBeenCalled();
});

test("a refused code rejects", async () => {
  mockTokenResponse({ error: { code: "invalid_grant", message: "code has expired" } });

  await expect(requestSession()).rejects.toThrow();
});
