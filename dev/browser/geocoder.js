import * as Location from "expo-location";

import { createGeocoder } from "../../services/geocoder";

const MAX_DISTANCE_DEGREES = 0.3;

// Browsers have no reverse geocoder, so the preview names the nearest of a few landmarks.
const LANDMARKS = [
  [43.06, 141.35, "北海道", "札幌市", "大通公園"],
  [38.26, 140.88, "宮城県", "仙台市", "仙台駅"],
  [35.715, 139.797, "東京都", "台東区", "浅草寺"],
  [35.66, 139.73, "東京都", "港区", "六本木"],
  [35.457, 139.633, "神奈川県", "横浜市", "みなとみらい"],
  [35.3, 139.48, "神奈川県", "藤沢市", "江の島"],
  [35.29, 139.573, "神奈川県", "逗子市", "逗子海岸"],
  [35.517, 138.752, "山梨県", "富士河口湖町", "河口湖"],
  [35.185, 136.9, "愛知県", "名古屋市", "名古屋城"],
  [34.995, 135.785, "京都府", "京都市", "清水寺"],
  [34.669, 135.501, "大阪府", "大阪市", "道頓堀"],
  [34.296, 132.32, "広島県", "廿日市市", "厳島神社"],
  [33.59, 130.4, "福岡県", "福岡市", "天神"],
  [26.217, 127.719, "沖縄県", "那覇市", "首里城"]
];

async function reverseGeocodeAsync(coordinates) {
  return LANDMARKS.map(([latitude, longitude, region, city, name]) => ({
    distance: Math.hypot(latitude - coordinates.latitude, longitude - coordinates.longitude),
    address: { isoCountryCode: "JP", region, city, name }
  }))
    .filter(({ distance }) => distance <= MAX_DISTANCE_DEGREES)
    .sort((left, right) => left.distance - right.distance)
    .map(({ address }) => address);
}

export function createBrowserGeocoder() {
  return createGeocoder({ ...Location, reverseGeocodeAsync });
}
