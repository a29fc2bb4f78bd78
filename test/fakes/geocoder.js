/** Tests assign `placeName`, the name of every position. */
export function createFakeGeocoder() {
  const geocoder = {
    placeName: null,
    findPlaceName: async () => geocoder.placeName,
    findCurrentPlaceName: async () => geocoder.placeName
  };
  return geocoder;
}
