import { createContext, use, useMemo } from "react";
import { appearances } from "../constants/theme.js";

export const AppearanceContext = createContext(appearances.light);

/**
 * Returns the current appearance (`colors`, `tones`, `name`, `statusBarStyle`), and as `styles` the
 * style sheet that `createStyles(appearance)` builds for it.
 */
export function useTheme(createStyles) {
  const appearance = use(AppearanceContext);
  return useMemo(
    () => ({ ...appearance, styles: createStyles?.(appearance) }),
    [appearance, createStyles],
  );
}
