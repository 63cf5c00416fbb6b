import { theme } from "./theme.js";

export const FONT_FILES = {
  [theme.fonts.latin.regular]: require("../../assets/fonts/Manrope_500Medium.ttf"),
  [theme.fonts.latin.bold]: require("../../assets/fonts/Manrope_700Bold.ttf"),
  [theme.fonts.latin.display]: require("../../assets/fonts/Chivo_700Bold.ttf"),
  [theme.fonts.arabic.regular]: require("../../assets/fonts/IBMPlexSansArabic_500Medium.ttf"),
  [theme.fonts.arabic.bold]: require("../../assets/fonts/IBMPlexSansArabic_700Bold.ttf"),
};
