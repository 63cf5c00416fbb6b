const colors = {
  accent: "#059669",
  primary: "#047857",
  tint: "#ECFDF5",
  tintBorder: "#A7F3D0",
  screen: "#F8FAFC",
  panel: "#FFFFFF",
  muted: "#F1F5F9",
  border: "#E2E8F0",
  // The outline of a field or switch, with a contrast of 3:1 or more on `panel` and `screen`.
  control: "#8290A5",
  text: "#0F172A",
  secondary: "#64748B",
  // `secondary` has a contrast below 4.5:1 on `muted` and on tinted surfaces.
  secondaryStrong: "#475569",
  inverse: "#FFFFFF",
  success: "#15803D",
  danger: "#B91C1C",
  warning: "#F59E0B",
  backdrop: "rgba(15, 23, 42, 0.5)",
};

/** Colour sets for pills, notices and icon squares. */
const tones = {
  primary: { background: colors.tint, border: colors.tintBorder, foreground: colors.primary },
  neutral: { background: colors.muted, border: colors.border, foreground: colors.secondaryStrong },
  warning: { background: "#FEF3C7", border: "#FDE68A", foreground: "#92400E" },
  danger: { background: "#FEF2F2", border: "#FECACA", foreground: colors.danger },
  info: { background: "#E0F2FE", border: "#BAE6FD", foreground: "#075985" },
  violet: { background: "#EDE9FE", border: "#DDD6FE", foreground: "#6D28D9" },
};

/** Colour sets for the full-screen results. The Christmas look never changes them. */
const results = {
  success: { background: colors.success, foreground: colors.inverse, panel: "#116631" },
  warning: { background: colors.warning, foreground: colors.text, panel: "#F9C060" },
  danger: { background: colors.danger, foreground: colors.inverse, panel: "#941616" },
  neutral: { background: "#334155", foreground: colors.inverse, panel: "#1E293B" },
};

export const theme = {
  colors,
  tones,
  results,
  festive: {
    gradient: ["#064E3B", "#7F1D1D"],
    lights: ["#FDE68A", "#FFFFFF", "#FCA5A5"],
    wire: "rgba(255, 255, 255, 0.35)",
  },
  // One family per weight: on Android, fontWeight on a loaded font selects the system font.
  fonts: {
    latin: { regular: "Manrope-Medium", bold: "Manrope-Bold", display: "Chivo-Bold" },
    arabic: { regular: "PlexArabic-Medium", bold: "PlexArabic-Bold", display: "PlexArabic-Bold" },
  },
  radii: { panel: 24, tile: 20, notice: 12, iconSquare: 10, round: 999 },
  spacing: { screen: 16, gap: 12, tight: 8 },
  sizes: { touchTarget: 48, mainAction: 56, key: 56 },
  maxFontScale: 1.5,
};
