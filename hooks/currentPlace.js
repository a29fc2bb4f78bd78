import { useMutation } from "@tanstack/react-query";

import { useServices } from "../contexts/ServicesContext";

/** Names the phone's position. A denied permission is an error with `permission` set. */
export function useCurrentPlaceMutation() {
  const { geocoder } = useServices();
  return useMutation({
    async mutationFn() {
      const placeName = await geocoder.findCurrentPlaceName();
      if (!placeName) throw new Error("The current position has no place name");
      return placeName;
    }
  });
}
