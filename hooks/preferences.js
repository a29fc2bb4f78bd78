import { useQuery } from "@tanstack/react-query";

import { DEVICE_QUERY_ROOT } from "../api/queryClient";
import { useServices } from "../contexts/ServicesContext";
import { loadPreference, savePreference } from "../storage/preferences";

/**
 * Reads and writes a JSON setting of this phone. getValue returns the latest value, which can be
 * newer than the rendered one. setValue rejects when the write fails.
 */
export function usePreference(name, defaultValue) {
  const { keyValueStore, queryClient } = useServices();
  const queryKey = [DEVICE_QUERY_ROOT, "preference", name];
  const { data, isPending } = useQuery({
    queryKey,
    queryFn: () => loadPreference(keyValueStore, name),
    networkMode: "always",
    staleTime: Infinity,
    gcTime: Infinity
  });

  const getValue = () => queryClient.getQueryData(queryKey) ?? defaultValue;

  async function setValue(value) {
    await savePreference(keyValueStore, name, value);
    queryClient.setQueryData(queryKey, value);
  }

  return { value: data ?? defaultValue, getValue, setValue, isLoading: isPending };
}
