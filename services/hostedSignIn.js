import { AuthRequest, exchangeCodeAsync, makeRedirectUri } from "expo-auth-session";

const CLIENT_ID = "hitokoma-app";

/**
 * @typedef {object} SignInMethod one button of the Sign-in screen.
 * @property {string} label
 * @property {() => Promise<import("../storage/storedSession").Session | null>} requestSession
 *   resolves null when the user cancels.
 */

/** @returns {SignInMethod} the server's sign-in page: the authorization-code flow with PKCE. */
export function createHostedSignIn(apiBaseUrl) {
  const endpoints = {
    authorizationEndpoint: `${apiBaseUrl}/oauth/authorize`,
    tokenEndpoint: `${apiBaseUrl}/oauth/token`
  };

  async function requestSession() {
    const client = { clientId: CLIENT_ID, redirectUri: makeRedirectUri({ path: "sign-in" }) };
    const request = new AuthRequest({ ...client, usePKCE: true });
    // An ephemeral session shares no cookies with Safari, so iOS shows no consent alert.
    const result = await request.promptAsync(endpoints, { preferEphemeralSession: true });
    if (result.type === "error") throw result.error;
    if (result.type !== "success") return null;

    const { accessToken, rawResponse } = await exchangeCodeAsync(
      { ...client, code: result.params.code, extraParams: { code_verifier: request.codeVerifier } },
      endpoints
    );
    return { token: accessToken, userId: rawResponse.user_id };
  }

  return { label: "サインインしてはじめる", requestSession };
}
