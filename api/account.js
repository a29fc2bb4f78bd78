/** @typedef {import("./schema").components["schemas"]["Account"]} Account */

/** @returns {Promise<Account>} */
export function getAccount(apiClient, { signal } = {}) {
  return apiClient.sendRequest("get", "/account", { signal });
}

export function deleteAccount(apiClient) {
  return apiClient.sendRequest("delete", "/account");
}

export function requestEmailCode(apiClient, email) {
  return apiClient.sendRequest("post", "/account/email/code", { body: { email } });
}

/** @returns {Promise<Account>} */
export function changeEmail(apiClient, { email, code }) {
  return apiClient.sendRequest("put", "/account/email", { body: { email, code } });
}
