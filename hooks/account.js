import { useQuery } from "@tanstack/react-query";

import { useApiClient } from "../contexts/SessionContext";
import { getAccountQueryOptions } from "../sync/accountQuery";

export { ACCOUNT_QUERY_KEY } from "../sync/accountQuery";

/** Offline, data is the account that the phone last received. */
export function useAccountQuery() {
  return useQuery(getAccountQueryOptions(useApiClient()));
}
