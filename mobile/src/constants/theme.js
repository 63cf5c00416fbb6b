const WHITE = "#FFFFFF";

const lightColors = {
  accent: "#059669",
  primary: "#047857",
  tint: "#ECFDF5",
  tintBorder: "#A7F3D0",
  screen: "#F8FAFC",
  panel: WHITE,
  muted: "#F1F5F9",
  border: "#E2E8F0",
  // The outline of a field or switch, with a contrast of 3:1 or more on `panel` and `screen`.
  control: "#8290A5",
  text: "#0F172A",
  secondary: "#64748B",
  // `secondary` has a contrast below 4.5:1 on `muted` and on tinted surfaces.
  secondaryStrong: "#475569",
  // Text on a `primary`, `danger` or `text` background.
  inverse: WHITE,
  // Icons on an `accent` background.
  onAccent: WHITE,
  danger: "#B91C1C",
  backdrop: "rgba(15, 23, 42, 0.5)",
};

const darkColors = {
  accent: "#059669",
  primary: "#34D399",
  tint: "#0B3B32",
  tintBorder: "#0A6049",
  screen: "#0F172A",
  panel: "#1E293B",
  muted: "#2A374B",
  border: "#334155",
  control: "#74839A",
  text: "#F1F5F9",
  secondary: "#A0AEC2",
  secondaryStrong: "#CBD5E1",
  inverse: "#0F172A",
  onAccent: WHITE,
  danger: "#F98585",
  backdrop: "rgba(2, 6, 23, 0.75)",
};

/** The colours of each appearance. `tones` are the sets for pills, notices and icon squares. */
export const appearances = {
  light: {
    name: "light",
    statusBarStyle: "dark",
    colors: lightColors,
    tones: {
      ...createBaseTones(lightColors),
      warning: { background: "#FEF3C7", border: "#FDE68A", foreground: "#92400E" },
      danger: { background: "#FEF2F2", border: "#FECACA", foreground: lightColors.danger },
      info: { background: "#E0F2FE", border: "#BAE6FD", foreground: "#075985" },
      violet: { background: "#EDE9FE", border: "#DDD6FE", foreground: "#6D28D9" },
    },
  },
  dark: {
    name: "dark",
    statusBarStyle: "light",
    colors: darkColors,
    tones: {
      ...createBaseTones(darkColors),
      warning: { background: "#3D2C0E", border: "#7A5412", foreground: "#FCD34D" },
      danger: { background: "#421A20", border: "#7F2A2F", foreground: darkColors.danger },
      info: { background: "#0C344D", border: "#0B557D", foreground: "#7DD3FC" },
      violet: { background: "#312560", border: "#4C3A96", foreground: "#C4B5FD" },
    },
  },
};

function createBaseTones(colors) {
  return {
    primary: { background: colors.tint, border: colors.tintBorder, foreground: colors.primary },
    neutral: {
      background: colors.muted,
      border: colors.border,
      foreground: colors.secondaryStrong,
    },
  };
}

/** The values that are equal in both appearances. Components get colours from `useTheme`. */
export const theme = {
  results: {
    success: { background: "#15803D", foreground: WHITE, panel: "#116631" },
    warning: { background: "#F59E0B", foreground: "#0F172A", panel: "#F9C060" },
    danger: { background: "#B91C1C", foreground: WHITE, panel: "#941616" },
    neutral: { background: "#334155", foreground: WHITE, panel: "#1E293B" },
  },
  // Scanners need dark modules on a light background, with a light margin.
  qrCode: { background: WHITE, foreground: "#000000" },
  festive: {
    gradient: ["#064E3B", "#7F1D1D"],
    foreground: WHITE,
    lights: ["#FDE68A", WHITE, "#FCA5A5"],
    tree: "#34D399",
    wire: "rgba(255, 255, 255, 0.35)",
  },
  // One family per weight: on Android, fontWeight on a loaded font selects the system font.
  fonts: {
    latin: { regular: "Manrope-Medium", bold: "Manrope-Bold", display: "Chivo-Bold" },
    arabic: { regular: "PlexArabic-Medium", bold: "PlexArabic-Bold", display: "PlexArabic-Bold" },
  },
  radii: { panel: 24, tile: 20, notice: 12, iconSquare: 10, round: 999 },
  spacing: { screen: 16, gap: 12, tight: 8 },
  sizes: { touchTarget: 48, mainAction: 56, key: 56, minTextColumn: 120 },
  maxFontScale: 1.5,
  // For bars and controls: two small Arabic lines at this scale are as high as a touch target.
  maxControlFontScale: 1.15,
};
