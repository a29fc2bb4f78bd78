import { QueryClient } from "@tanstack/react-query";

const MAX_RETRY_COUNT = 2;

/** Queries whose key starts with this describe the phone and survive a sign-out. */
export const DEVICE_QUERY_ROOT = "device";

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) => error.isRetryable === true && failureCount < MAX_RETRY_COUNT
      },
      // An offline mutation fails at once instead of running unexpectedly after a reconnect.
      mutations: { networkMode: "always" }
    }
  });
}

/** Cancels and removes everything that queryClient holds about the signed-in account. */
export function removeAccountQueries(queryClient) {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== DEVICE_QUERY_ROOT });
  queryClient.getMutationCache().clear();
}
