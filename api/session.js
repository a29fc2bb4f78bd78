export function revokeSession(apiClient) {
  return apiClient.sendRequest("delete", "/session");
}
