/** @returns {import("../services/hostedSignIn").SignInMethod} the dev server's demo account. */
export function createDemoSignIn(apiBaseUrl) {
  async function requestSession() {
    const response = await fetch(`${apiBaseUrl}/dev/sessions`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: "{}"
    });
    if (!response.ok) throw new Error(`POST /dev/sessions returned status=${response.status}`);
    const body = await response.json();
    return { token: body.access_token, userId: body.user_id };
  }

  return { label: "デモアカウントでためす", requestSession };
}
