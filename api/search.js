/** @typedef {import("./schema").components["schemas"]["SearchQuery"]} SearchQuery */
/** @typedef {import("./schema").components["schemas"]["HistoryPage"]} HistoryPage */

// An operator's model server can take much longer than any other request.
const ANSWER_TIMEOUT_MS = 90_000;

/** @returns {Promise<SearchQuery>} */
export function askQuestion(apiClient, { question, timeZone }) {
  return apiClient.sendRequest("post", "/search", {
    body: { question, timeZone },
    timeoutMs: ANSWER_TIMEOUT_MS
  });
}

/** @returns {Promise<SearchQuery>} */
export function retryWithoutDateRange(apiClient, { queryId, timeZone }) {
  return apiClient.sendRequest("post", "/search/history/{query_id}/retry", {
    params: { path: { query_id: queryId } },
    body: { timeZone },
    timeoutMs: ANSWER_TIMEOUT_MS
  });
}

/** @returns {Promise<HistoryPage>} */
export function listSearchQueries(apiClient, { offset, signal }) {
  return apiClient.sendRequest("get", "/search/history", { params: { query: { offset } }, signal });
}

export function deleteSearchQuery(apiClient, queryId) {
  return apiClient.sendRequest("delete", "/search/history/{query_id}", {
    params: { path: { query_id: queryId } }
  });
}
