const MAX_RECENT_PLACE_COUNT = 6;
const BLOCK_NUMBER_PATTERN = /[\d一二三四五六七八九十]+丁目.*$/;
// House numbers, postal codes and plus codes, which geocoders give as the name of an unnamed spot.
const ADDRESS_PATTERN = /^[\d\s\-−‐番地号]+$|\d[-−‐]\d|丁目|^〒|^\w{4,}\+\w{2,}/;

function isSpotName(name, { street, streetNumber }) {
  const isStreetAddress = name === street || (streetNumber && name.includes(streetNumber));
  return !isStreetAddress && !ADDRESS_PATTERN.test(name.normalize("NFKC"));
}

function getSpotName(address) {
  if (address.name && isSpotName(address.name, address)) return address.name;
  return address.district?.normalize("NFKC").replace(BLOCK_NUMBER_PATTERN, "");
}

/**
 * Formats a reverse-geocoded address as "prefecture city spot", with the country instead of the
 * prefecture outside Japan. The spot is a landmark or a district, never a street address.
 *
 * @returns {string | null}
 */
export function formatPlaceName(address) {
  const area = address.isoCountryCode === "JP" ? address.region : address.country;
  const parts = [area, address.city ?? address.subregion, getSpotName(address)].filter(Boolean);
  return [...new Set(parts)].join(" ") || null;
}

/** Drops the prefecture and city that precede a spot: 「神奈川県 藤沢市 江の島」 becomes 「江の島」. */
export function shortenPlaceName(placeName) {
  return placeName.replace(/^(\S+[都道府県郡市区町村] )+(?=\S)/, "");
}

/** Returns the distinct place names of the newest entries. `entries` is sorted newest first. */
export function listRecentPlaceNames(entries) {
  const placeNames = new Set();
  for (const { placeName } of entries) {
    if (placeName) placeNames.add(placeName);
    if (placeNames.size === MAX_RECENT_PLACE_COUNT) break;
  }
  return [...placeNames];
}
