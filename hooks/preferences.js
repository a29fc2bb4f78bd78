import { useQuery } from "@tanstack/react-query";

import { DEVICE_QUERY_ROOT } from "../api/queryClient";
import { useServices } from "../contexts/ServicesContext";
import { loadPreference, savePreference } from "../storage/preferences";

/** Reads and writes a JSON setting of this phone. setValue rejects when the write fails. */
export function usePreference(name, defaultValue) {
  const { keyValueStore, queryClient } = useServices();
  const { data, isPending } = useQuery({
    queryKey: [DEVICE_QUERY_ROOT, "preference", name],
    queryFn: () => loadPreference(keyValueStore, name),
    networkMode: "always",
    staleTime: Infinity,
    gcTime: Infinity
  });

  async function setValue(value) {
    await savePreference(keyValueStore, name, value);
    queryClient.setQueryData([DEVICE_QUERY_ROOT, "preference", name], value);
  }

  return { value: data ?? defaultValue, setValue, isLoading: isPending };
}
