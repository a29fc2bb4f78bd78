import { Platform } from "react-native";

import { createGeocoder } from "../../services/geocoder";
import { isSystemScreenOpen } from "../../services/systemScreen";

const COORDINATES = { latitude: 35.3, longitude: 139.48 };
const FUJISAWA = { isoCountryCode: "JP", country: "日本", region: "神奈川県", city: "藤沢市" };

function buildLocation({ address = FUJISAWA, status = "granted", ...overrides } = {}) {
  const permission = { status, granted: status === "granted" };
  return {
    getForegroundPermissionsAsync: async () => permission,
    requestForegroundPermissionsAsync: jest.fn(async () => permission),
    getLastKnownPositionAsync: async () => null,
    getCurrentPositionAsync: async () => ({ coords: COORDINATES }),
    reverseGeocodeAsync: async () => (address ? [address] : []),
    ...overrides
  };
}

afterEach(() => jest.useRealTimers());

test.each([
  [
    "a landmark",
    { ...FUJISAWA, district: "片瀬海岸", streetNumber: "19-1", name: "新江ノ島水族館" },
    "神奈川県 藤沢市 新江ノ島水族館"
  ],
  [
    "a landmark with digits",
    { ...FUJISAWA, streetNumber: "29-1", name: "湘南モール109" },
    "神奈川県 藤沢市 湘南モール109"
  ],
  [
    "an iOS street address",
    { ...FUJISAWA, district: "江の島", street: "江の島2丁目", name: "江の島2丁目3-28" },
    "神奈川県 藤沢市 江の島"
  ],
  [
    "an Android house number",
    { ...FUJISAWA, district: "江の島２丁目", name: "３−２８" },
    "神奈川県 藤沢市 江の島"
  ],
  ["an Android plus code", { ...FUJISAWA, name: "7FXJ+W5" }, "神奈川県 藤沢市"],
  ["a name that repeats the city", { ...FUJISAWA, name: "藤沢市" }, "神奈川県 藤沢市"],
  [
    "an address abroad",
    {
      isoCountryCode: "US",
      country: "アメリカ合衆国",
      region: "HI",
      city: "ホノルル",
      district: "ワイキキ",
      streetNumber: "2255",
      name: "2255 Kalakaua Ave"
    },
    "アメリカ合衆国 ホノルル ワイキキ"
  ]
])("names %s without the house number", async (_description, address, expected) => {
  const geocoder = createGeocoder(buildLocation({ address }));

  expect(await geocoder.findPlaceName(COORDINATES)).toBe(expected);
});

test("returns null for a position without an address", async () => {
  const geocoder = createGeocoder(buildLocation({ address: null }));

  expect(await geocoder.findPlaceName(COORDINATES)).toBeNull();
});

test("asks for the location permission to name a photo's position on Android only", async () => {
  const location = buildLocation({ status: "undetermined" });

  await createGeocoder(location).findPlaceName(COORDINATES);

  expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 })
  );
});

test("times out when the geocoder never responds", async () => {
  jest.useFakeTimers();
  const location = buildLocation({ reverseGeocodeAsync: () => new Promise(() => {}) });

  const result = createGeocoder(location)
    .findPlaceName(COORDINATES)
    .catch((error) => error);
  await jest.runAllTimersAsync();

  expect((await result).message).toMatch("timeoutMs");
});

test("names the current position", async () => {
  expect(await createGeocoder(buildLocation()).findCurrentPlaceName()).toBe("神奈川県 藤沢市");
});

test("reports a denied permission for the current position", async () => {
  const geocoder = createGeocoder(buildLocation({ status: "denied" }));

  await expect(geocoder.findCurrentPlaceName()).rejects.toMatchObject({ permission: "location" });
});

test("the dialog that turns on location services does not lock the app", async () => {
  let wasSystemScreenOpen;
  async function getCurrentPositionAsync() {
    wasSystemScreenOpen = isSystemScreenOpen();
    return { coords: COORDINATES };
  }

  await createGeocoder(buildLocation({ getCurrentPositionAsync })).findCurrentPlaceName();

  expect(wasSystemScreenOpen).toBe(true);
});
