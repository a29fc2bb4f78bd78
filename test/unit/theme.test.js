import { darkTheme, lightTheme, tones } from "../../constants/theme";

const BASE_FILLS = ["background", "surface", "surfaceMuted"];
const ROSE_FILLS = ["primaryContainer", "headerBackground"];
const FILLS_BY_TEXT_COLOR = {
  textPrimary: [...BASE_FILLS, ...ROSE_FILLS, "dangerContainer"],
  textSecondary: [...BASE_FILLS, ...ROSE_FILLS],
  onPrimaryContainer: [...BASE_FILLS, ...ROSE_FILLS],
  primary: BASE_FILLS,
  danger: BASE_FILLS,
  calendarHoliday: [...BASE_FILLS, "primaryContainer"],
  calendarSaturday: [...BASE_FILLS, "primaryContainer"],
  onDanger: ["danger"],
  onInverseSurface: ["inverseSurface"],
  onPhotoFrame: ["photoFrame"]
};
const OPAQUE_PAIRS = [
  ...Object.values(tones).filter((tone) => tone !== tones.photo),
  ...Object.entries(FILLS_BY_TEXT_COLOR).flatMap(([content, fills]) =>
    fills.map((fill) => ({ fill, content }))
  )
];

/** WCAG 2 relative luminance of "#RRGGBB". */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ["light", lightTheme],
  ["dark", darkTheme]
])("text has a contrast of at least 4.5 in the %s theme", (_, { colors }) => {
  const failingPairs = OPAQUE_PAIRS.filter(
    ({ fill, content }) => getContrastRatio(colors[fill], colors[content]) < 4.5
  );

  expect(failingPairs).toEqual([]);
});

test("both themes define the same color tokens", () => {
  expect(Object.keys(darkTheme.colors)).toEqual(Object.keys(lightTheme.colors));
});
