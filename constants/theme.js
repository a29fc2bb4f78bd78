const sharedColors = {
  photoBadge: "rgba(42, 28, 22, 0.76)",
  photoBadgeBorder: "rgba(255, 255, 255, 0.28)",
  onPhotoBadge: "#FFFFFF",
  photoFrame: "#FFFFFF",
  onPhotoFrame: "#4A342A",
  photoViewer: "#120D0B",
  scrim: "rgba(42, 28, 22, 0.5)"
};

const lightColors = {
  ...sharedColors,
  background: "#FCF9F4",
  surface: "#FFFFFF",
  surfaceMuted: "#F5EEE5",
  primaryContainer: "#FAE9E8",
  headerBackground: "#F4D5D4",
  textPrimary: "#4A342A",
  textSecondary: "#735B4E",
  primary: "#A6505F",
  onPrimary: "#FFFFFF",
  onPrimaryContainer: "#8E3D4D",
  danger: "#B2352A",
  dangerContainer: "#FCEAE5",
  onDanger: "#FFFFFF",
  warning: "#77510F",
  warningContainer: "#FBEFD4",
  success: "#3D6A4C",
  successContainer: "#E7F1E6",
  calendarHoliday: "#BC3541",
  calendarSaturday: "#37649A",
  onInverseSurface: "#FCF9F4",
  inverseSurface: "#3D2B23",
  borderStrong: "#9A8474",
  border: "#EDE3D8",
  accent: "#E2A4AB"
};

const darkColors = {
  ...sharedColors,
  background: "#1D1715",
  surface: "#2A221F",
  surfaceMuted: "#372D29",
  primaryContainer: "#452B2F",
  headerBackground: "#3E282B",
  textPrimary: "#F6EDE4",
  textSecondary: "#C6B3A6",
  primary: "#EBA9B1",
  onPrimary: "#3B1A20",
  onPrimaryContainer: "#F7C9CE",
  danger: "#FF9F92",
  dangerContainer: "#482622",
  onDanger: "#3F120C",
  warning: "#F2CF8A",
  warningContainer: "#40331B",
  success: "#A5D2B0",
  successContainer: "#26382B",
  calendarHoliday: "#FF9CA2",
  calendarSaturday: "#9FC2EE",
  onInverseSurface: "#2A221F",
  inverseSurface: "#F6EDE4",
  borderStrong: "#8F7C71",
  border: "#3F3430",
  accent: "#9C626B"
};

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: { boxShadow: "0px 4px 16px rgba(107, 70, 48, 0.08)" },
    print: { boxShadow: "0px 5px 14px rgba(107, 48, 58, 0.16)" },
    floating: { boxShadow: "0px 8px 20px rgba(107, 48, 58, 0.25)" }
  }
};

export const darkTheme = {
  isDark: true,
  colors: darkColors,
  shadows: {
    // The outline is a spread shadow, so a card has the same size in both themes.
    card: { boxShadow: `0px 0px 0px 1px ${darkColors.border}` },
    print: { boxShadow: "0px 5px 14px rgba(0, 0, 0, 0.32)" },
    floating: { boxShadow: "0px 8px 20px rgba(0, 0, 0, 0.44)" }
  }
};

/** Pairs of color tokens: a fill, and the text and icon color that is legible on it. */
export const tones = {
  filled: { fill: "primary", content: "onPrimary" },
  tonal: { fill: "primaryContainer", content: "onPrimaryContainer" },
  neutral: { fill: "surfaceMuted", content: "textSecondary" },
  surface: { fill: "surface", content: "textPrimary" },
  success: { fill: "successContainer", content: "success" },
  warning: { fill: "warningContainer", content: "warning" },
  danger: { fill: "dangerContainer", content: "danger" },
  photo: { fill: "photoBadge", content: "onPhotoBadge" }
};

export const fontFamilies = {
  medium: "ZenMaruGothic_500Medium",
  bold: "ZenMaruGothic_700Bold",
  numeral: "Caveat_700Bold"
};

// Caveat's last glyph overhangs its box.
const numeral = { fontFamily: fontFamilies.numeral, paddingRight: 3 };

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 44 },
  title1: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 34 },
  title2: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 30 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 24 },
  buttonSmall: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 20 },
  chip: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 18 },
  noteLarge: { fontFamily: fontFamilies.medium, fontSize: 18, lineHeight: 31 },
  note: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 26 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 25 },
  footnote: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 18 },
  numeralXL: { ...numeral, fontSize: 56, lineHeight: 60, paddingRight: 8 },
  numeralL: { ...numeral, fontSize: 32, lineHeight: 36 },
  numeralM: { ...numeral, fontSize: 24, lineHeight: 28 },
  numeralS: { ...numeral, fontSize: 20, lineHeight: 22 }
};

/** Upper bounds for the system text size. compact is for numerals and for a fixed grid or bar. */
export const maxFontScales = { text: 2, title: 1.6, compact: 1.3, screenTitle: 1.15 };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { small: 12, medium: 16, large: 24, extraLarge: 32, full: 999 };

export const iconSizes = { bar: 22, row: 17, inline: 14 };

export const sizes = {
  screenMargin: 20,
  touchTarget: 44,
  tabBar: 60,
  floatingButton: 60,
  // How far beyond the visible area a list renders rows.
  listDrawDistance: 450
};

/** Milliseconds. */
export const durations = {
  press: 100,
  crossFade: 180,
  sheet: 280,
  dialog: 200,
  toast: 200,
  toastVisible: 4000,
  cardEnter: 320,
  cardCollapse: 240,
  tagStagger: 60,
  celebration: 1200,
  loadingLoop: 1200,
  minRefresh: 600,
  skeletonDelay: 200,
  spinnerDelay: 500,
  reducedMotion: 120
};
